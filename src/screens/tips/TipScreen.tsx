import { BlankState } from '@/components/feedback/BlankState';
import { JobSheet } from '@/components/feedback/JobSheet';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { ButtonRow, Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useRemovePlaces } from '@/hooks/places/useRemovePlaces';
import { useTip, useTipActions } from '@/hooks/tips/useTips';
import { useBulkEdit } from '@/hooks/selection/useBulkEdit';
import { useLinks } from '@/hooks/useLinks';
import { NOT_ON_THE_MAP, readTip } from '@/rules/tips/tips';
import { categoryLabel } from '@/rules/venues/venueCategory';
import { siteOf } from '@/rules/webLinks';
import type { ScreenProps } from '@/types/routes';
import { dotted } from '@/utils/text';
import { NoteText } from '../places/NoteText';
import { ReplacedTexts } from '../sync/ReplacedTexts';
import { TagLinks } from '../tags/TagLinks';
import { WaitingMeals } from './WaitingMeals';

export function TipScreen({ navigation, route }: ScreenProps<'Tip'>) {
  const { tipId } = route.params;
  const query = useTip(tipId);
  const { tip, tags = [] } = query.data ?? {};
  const { pin } = useTipActions();
  const { job, edit } = useBulkEdit(navigation.goBack);
  const { remove } = useRemovePlaces(edit);
  const { openWebPage } = useLinks();
  const { link } = readTip(tip?.link ?? '');
  const facts =
    tip && dotted(categoryLabel(tip.category), tip.address, tip.town);

  return (
    <Page
      title="Tip"
      onBack={navigation.goBack}
      right={
        tip && (
          <IconButton
            icon="trash-2"
            label="Remove"
            onPress={() => remove([tipId], 'tip')}
          />
        )
      }
      footer={
        tip && (
          <ButtonRow>
            <ActionButton
              kind="outlined"
              text="Edit"
              grow={1}
              onPress={() => navigation.navigate('TipEditor', { tipId })}
            />
            <ActionButton
              icon="map-pin"
              text="Put it on the map"
              grow={1}
              onPress={async () => (await pin(tip)) && navigation.goBack()}
            />
          </ButtonRow>
        )
      }>
      {query.data === undefined && <Pending query={query} />}
      {query.data === null && (
        <BlankState
          icon="bookmark"
          title="This tip is no longer waiting"
          message="It was put on the map, or removed."
        />
      )}
      {tip && (
        <Column gap="md">
          <Column gap="xs">
            <AppText role="heading" aria-level={2} kind="title">
              {tip.name}
            </AppText>
            {facts ? (
              <AppText kind="detail" ink="muted">
                {facts}
              </AppText>
            ) : null}
          </Column>
          <Notice
            icon="map"
            text={`${NOT_ON_THE_MAP}. If you open Spoonmark near a venue of this name, it will ask.`}
          />
          {link && (
            <ListRow
              icon="external-link"
              title={siteOf(link)}
              subtitle="Open the link"
              onPress={() => openWebPage(link)}
            />
          )}
          {tip.notes ? <NoteText text={tip.notes} /> : null}
          <ReplacedTexts recordId={tipId} />
          <TagLinks tags={tags} />
          {tip.mealCount > 0 && <WaitingMeals tip={tip} />}
        </Column>
      )}
      <JobSheet title="Remove" job={job} />
    </Page>
  );
}
