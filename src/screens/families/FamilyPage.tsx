import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { HeroPage } from '@/components/layout/HeroPage';
import { useIsDrawn } from '@/components/layout/Later';
import { Page } from '@/components/layout/Page';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useComparing } from '@/hooks/families/useComparing';
import { useRanking } from '@/hooks/families/useRanking';
import { useLinks } from '@/hooks/useLinks';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel } from '@/hooks/usePosition';
import { useGo } from '@/hooks/useGo';
import { useIsShort } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { counted, countedDishes } from '@/utils/text';
import { AreaChips } from './AreaChips';
import { ChoiceSheet } from './ChoiceSheet';
import { RankedRow } from './RankedRow';

interface FamilyPageProps {
  familyKey: string;
  /** Left out beside the list on a tablet. */
  onBack?(): void;
}

/** The rest are below a phone's fold, and follow a frame later. */
const FIRST_ROWS = 7;

export function FamilyPage({ familyKey, onBack }: FamilyPageProps) {
  const go = useGo();
  const { query, area, setArea, showMore, move, exportAs } =
    useRanking(familyKey);
  const { start, asking } = useComparing({ family: familyKey, area });
  const [ordering, setOrdering] = useState(false);
  const { openDirections } = useLinks();
  const distanceTo = useDistanceLabel();
  const uris = usePhotoUris();
  const short = useIsShort();
  const ranking = query.data;
  const isDrawn = useIsDrawn(ranking?.name);

  if (!ranking) {
    return (
      <Page title={ranking === null ? 'Dishes' : ''} onBack={onBack}>
        {ranking === null ? (
          <BlankState
            icon="award"
            title="Nothing of this kind is left"
            message="Its entries were deleted, or are now another kind of dish."
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }

  const { entries, entryCount, placeCount, choice, destination } = ranking;
  const cover = entries.find(entry => entry.cover)?.cover;
  const hasEqualStars =
    new Set(entries.map(entry => entry.rating)).size < entries.length;
  const title = `Your best ${ranking.name}`;
  const nearMe = !!area && 'near' in area;
  const moveBy = (index: number, step: 1 | -1) => {
    const [entry, neighbour] = [entries[index], entries[index + step]];
    return entry && entry.rating === neighbour?.rating
      ? () => move(entry, step)
      : undefined;
  };
  const changeOrder: IconButtonProps = {
    icon: 'list',
    label: 'Change the order',
    onPress() {
      setArea(null);
      setOrdering(true);
    },
  };
  const exportList: IconButtonProps = {
    icon: 'share',
    label: 'Export this ranking',
    onPress: () =>
      exportAs(
        `My best ${ranking.name}${area && 'city' in area ? ` in ${area.city}` : ''}`,
      ),
  };
  const hero = (height: number) => (
    <PhotoTile
      uri={uris.full(cover)}
      previewUri={uris.thumbnail(cover)}
      markSize={48}
      style={{ height }}
    />
  );

  return (
    <HeroPage
      title={title}
      heroHeight={short ? 140 : 200}
      hero={hero}
      onBack={onBack}
      actions={
        ordering || !entryCount
          ? []
          : hasEqualStars
            ? [changeOrder, exportList]
            : [exportList]
      }
      footer={
        ordering ? (
          <ActionButton text="Done" onPress={() => setOrdering(false)} />
        ) : (
          (choice ?? destination) && (
            <ButtonRow>
              {choice && (
                <ActionButton
                  kind="outlined"
                  text="Which was better?"
                  grow={1}
                  onPress={() => start(choice)}
                />
              )}
              {destination && (
                <ActionButton
                  icon={choice ? undefined : 'navigation'}
                  text={
                    destination.rank > 1
                      ? `Directions to no. ${destination.rank}`
                      : 'Directions'
                  }
                  label={`Directions to ${destination.rank > 1 ? `no. ${destination.rank}, ` : ''}${destination.name}`}
                  grow={1}
                  onPress={() => openDirections(destination)}
                />
              )}
            </ButtonRow>
          )
        )
      }>
      <Column gap="sm">
        <Column gap="xs">
          <AppText role="heading" kind="title">
            {title}
          </AppText>
          <AppText kind="detail" ink="muted">
            {entryCount
              ? `${countedDishes(entryCount)} at ${counted(placeCount, 'place')}`
              : `None ${nearMe ? 'near you' : 'there'} yet`}
          </AppText>
        </Column>
        {ordering ? (
          <Notice text="Stars come first, so a dish moves among those with the same stars." />
        ) : (
          <AreaChips cities={ranking.cities} area={area} onChange={setArea} />
        )}
        <Column>
          {(isDrawn ? entries : entries.slice(0, FIRST_ROWS)).map(
            (entry, index) => (
              <RankedRow
                key={entry.id}
                entry={entry}
                rank={index + 1}
                whereabouts={
                  ranking.closedIds.includes(entry.place.id)
                    ? 'Closed'
                    : nearMe
                      ? distanceTo(entry.place)
                      : entry.place.city
                }
                dated={entries.some(
                  other =>
                    other !== entry &&
                    other.dishName === entry.dishName &&
                    other.place.id === entry.place.id,
                )}
                moves={
                  ordering
                    ? { up: moveBy(index, -1), down: moveBy(index, 1) }
                    : undefined
                }
                onPress={() => go('EntryDetail', { entryId: entry.id })}
              />
            ),
          )}
        </Column>
        {isDrawn && entries.length < entryCount && (
          <ActionButton kind="text" text="Show more" onPress={showMore} />
        )}
      </Column>
      {asking && <ChoiceSheet {...asking} />}
    </HeroPage>
  );
}

export function FamilyScreen({ navigation, route }: ScreenProps<'Family'>) {
  const { familyKey } = route.params;
  return (
    <FamilyPage
      key={familyKey}
      familyKey={familyKey}
      onBack={navigation.goBack}
    />
  );
}

/** What stands beside the list of dishes on a tablet. */
export function FamilyBeside({ familyKey }: { familyKey?: string }) {
  return familyKey ? (
    <FamilyPage key={familyKey} familyKey={familyKey} />
  ) : (
    <BlankState
      icon="award"
      title="Choose a dish"
      message="Your ranking of it shows here."
    />
  );
}
