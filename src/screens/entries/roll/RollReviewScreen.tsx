import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BlankState } from '@/components/feedback/BlankState';
import { Notice } from '@/components/feedback/Notice';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { RollProgress } from '@/components/roll/RollProgress';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_ROLL_PHOTOS } from '@/constants/roll';
import { useFinishRoll } from '@/hooks/roll/useFinishRoll';
import { useMealRatings } from '@/hooks/roll/useMealActions';
import { useRoll, useRollIntake } from '@/hooks/roll/useRoll';
import { isReady } from '@/rules/roll/meals';
import { leftOutReport } from '@/rules/roll/wording';
import type { ScreenProps } from '@/types/routes';
import { countedEntries } from '@/utils/text';
import { MealList } from './MealList';

function saveText(ready: number, wanted: number): string {
  if (ready < wanted) {
    return `Save ${ready} of ${wanted}`;
  }
  return ready ? `Save ${countedEntries(ready)}` : 'Finish';
}

export function RollReviewScreen({ navigation }: ScreenProps<'RollReview'>) {
  const query = useRoll();
  const { picking, pick, ...intake } = useRollIntake();
  const { saving, save, discard } = useFinishRoll();
  const [menuOpen, setMenuOpen] = useState(false);
  const { meals, rate } = useMealRatings(query.data?.meals ?? []);
  const tally = query.data?.tally ?? {};
  const hasMeals = meals.length > 0;
  const preparing = !!tally.waiting;
  const wanted = meals.filter(meal => !meal.skipped).length;
  const ready = meals.filter(isReady).length;

  const report = preparing ? '' : leftOutReport(tally);

  const footer = (preparing || hasMeals || !!report) && (
    <>
      {preparing && (
        <RollProgress
          tally={tally}
          failure={intake.failure}
          onRetry={intake.retry}
          onCancel={intake.cancel}
        />
      )}
      {report ? (
        <ScrollView style={styles.report}>
          <Notice
            tone={tally.unreadable || tally.surplus ? 'warning' : 'accent'}
            text={report}
            action={{ text: 'Dismiss', onPress: intake.dismissReport }}
          />
        </ScrollView>
      ) : null}
      {hasMeals && (
        <ActionButton
          text={saveText(ready, wanted)}
          busy={saving || picking}
          disabled={wanted > 0 && !ready}
          onPress={save}
        />
      )}
    </>
  );

  const blank = preparing ? (
    <BlankState
      icon="layers"
      title="Sorting your photos into meals"
      message="You can rate each one as soon as it appears."
    />
  ) : (
    <BlankState
      icon="image"
      title="Log a whole holiday at once"
      message={`Choose up to ${MAX_ROLL_PHOTOS} food photos. Spoonmark sorts them into meals and suggests each place and dish, all on this device.`}
      action={{ text: 'Choose photos', busy: picking, onPress: pick }}
    />
  );

  return (
    <Page
      title="Add from photos"
      scroll={!hasMeals}
      onBack={navigation.goBack}
      right={
        hasMeals && (
          <IconButton
            icon="more-vertical"
            label="Photos menu"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
      footer={footer}>
      {hasMeals && <MealList meals={meals} onRate={rate} />}
      {!hasMeals && (query.data ? blank : <Pending query={query} />)}
      {menuOpen && (
        <MenuSheet
          title="These meals"
          onClose={() => setMenuOpen(false)}
          items={[
            !preparing && {
              icon: 'image',
              title: 'Add more photos',
              onPress: pick,
            },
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

const styles = StyleSheet.create({ report: { maxHeight: 200 } });
