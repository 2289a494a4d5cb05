import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { ActionButton } from '@/components/forms/ActionButton';
import { Segments } from '@/components/forms/Segments';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/layout/Stack';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import { useDishRatings } from '@/hooks/roll/useDishRatings';
import { useFinishRoll } from '@/hooks/roll/useFinishRoll';
import { useRoll, useRollIntake } from '@/hooks/roll/useRoll';
import { useNow } from '@/hooks/useToday';
import { dishesToSave } from '@/rules/roll/dishes';
import { leftOutReport, saveLabel } from '@/rules/roll/wording';
import { GAP, READING_COLUMN } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { toggled } from '@/utils/collections';
import { counted, countedEntries, dotted, grouped } from '@/utils/text';
import { AsideGrid } from './AsideGrid';
import { ADD_FROM_PHOTOS } from './menuRow';
import { MealList } from './MealList';
import { RollStatus } from './RollStatus';
import { RollTags } from './RollTags';

const TITLE = ADD_FROM_PHOTOS.title;
/** With more to save, the list makes way, or it would be read again after each entry. */
const SAVED_IN_VIEW = 20;

export function RollReviewScreen({ navigation }: ScreenProps<'RollReview'>) {
  const finish = useFinishRoll();
  const { count = 0, fraction = 0 } = finish.saving ?? {};
  return count > SAVED_IN_VIEW ? (
    <Page title={TITLE} onBack={navigation.goBack}>
      <ProgressPanel
        progress={{ doing: `Saving ${countedEntries(count)}`, fraction }}
      />
    </Page>
  ) : (
    <Review {...finish} onBack={navigation.goBack} />
  );
}

function Review({
  saving,
  save,
  discard,
  onBack,
}: ReturnType<typeof useFinishRoll> & { onBack(): void }) {
  const query = useRoll();
  const intake = useRollIntake();
  const now = useNow();
  const [menuOpen, setMenuOpen] = useState(false);
  const [tab, setTab] = useState<'dishes' | 'aside'>('dishes');
  const [chosen, setChosen] = useState<string[]>([]);
  const { tally = {}, tagNames = [], growingIds = [] } = query.data ?? {};
  const { dishes, rate } = useDishRatings(query.data?.dishes ?? []);
  const { aside = 0, waiting = 0 } = tally;
  const showsAside = tab === 'aside' && aside + waiting > 0;
  const showsMeals = !showsAside && dishes.length > 0;
  const wanted = dishes.filter(dish => !dish.skipped).length;
  const ready = dishesToSave({ dishes, growingIds }, now).length;
  const begun = dishes.length + aside > 0;

  function bringBack() {
    setTab('dishes');
    setChosen([]);
    return intake.bringBack(chosen);
  }

  const action = showsAside ? (
    <ActionButton
      text={
        chosen.length
          ? `Bring back ${counted(chosen.length, 'photo')}`
          : 'Bring back'
      }
      disabled={!chosen.length}
      onPress={bringBack}
    />
  ) : (
    (showsMeals || (begun && !waiting)) && (
      <ActionButton
        text={saveLabel(ready, wanted)}
        kind={showsMeals ? 'filled' : 'quiet'}
        busy={!!saving || (showsMeals && intake.picking)}
        disabled={wanted > 0 && !ready}
        onPress={() => save(ready)}
      />
    )
  );
  const footer = (begun || waiting > 0 || !!leftOutReport(tally)) && (
    <>
      <RollStatus
        midMeal={growingIds.length > 0}
        tally={tally}
        intake={intake}
      />
      {action}
    </>
  );

  const header = (
    <Row style={styles.hint}>
      <AppText kind="detail" ink="muted">
        Tap anything to correct it.
      </AppText>
      <RollTags tagNames={tagNames} />
    </Row>
  );

  return (
    <Page
      title={TITLE}
      scroll={!begun && !waiting}
      onBack={onBack}
      right={
        begun && (
          <IconButton
            icon="more-horizontal"
            label="Photos menu"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
      footer={footer}>
      {aside + waiting > 0 && (
        <View style={styles.tabs}>
          <Segments<typeof tab>
            label="Show"
            options={[
              { value: 'dishes', text: dotted('Dishes', grouped(wanted)) },
              { value: 'aside', text: dotted('Set aside', grouped(aside)) },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {showsAside && (
        <AsideGrid
          chosen={chosen}
          onToggle={id => setChosen(toggled(chosen, id))}
        />
      )}
      {showsMeals && (
        <MealList
          dishes={dishes}

          header={header}
          onRate={rate}
        />
      )}
      {!query.data && <Pending query={query} />}
      {query.data && !showsAside && !showsMeals && (
        <NoDishes {...intake} reading={waiting > 0} aside={aside} />
      )}
      {menuOpen && (
        <MenuSheet
          title="These meals"
          onClose={() => setMenuOpen(false)}
          items={[
            { icon: 'image', title: 'Add more photos', onPress: intake.pick },
            {
              icon: 'trash-2',
              tone: 'danger',
              title: 'Discard them all',
              onPress: discard,
            },
          ]}
        />
      )}
    </Page>
  );
}

function NoDishes(props: {
  reading: boolean;
  aside: number;
  picking: boolean;
  pick(): void;
}) {
  const action = {
    text: 'Choose photos',
    busy: props.picking,
    onPress: props.pick,
  };
  if (props.reading) {
    return (
      <BlankState
        icon="layers"
        title="Sorting your photos into meals"
        message="You can rate each one as soon as it appears."
      />
    );
  }
  return props.aside ? (
    <BlankState
      icon="image"
      title="No food in these photos"
      message="If a dish was missed, you can bring it back from Set aside."
      action={action}
    />
  ) : (
    <BlankState
      icon="image"
      title="Log a whole holiday at once"
      message={`Choose up to ${grouped(MAX_ROLL_PHOTOS)} photos, views and all. Spoonmark finds the food, sorts it into meals and suggests each place and dish, all on this device.`}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { ...READING_COLUMN, paddingHorizontal: GAP.md, paddingBottom: GAP.sm },
  hint: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
});
