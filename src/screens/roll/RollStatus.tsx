import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { RollProgress } from '@/components/roll/RollProgress';
import type { useRollIntake } from '@/hooks/roll/useRoll';
import { leftOutReport } from '@/rules/roll/wording';
import type { PickTally } from '@/types/roll';

interface RollStatusProps {
  tally: PickTally;
  midMeal: boolean;
  intake: ReturnType<typeof useRollIntake>;
}

/** How far the reading has got, and then what was left out. */
export function RollStatus({ tally, midMeal, intake }: RollStatusProps) {
  const report = leftOutReport(tally);
  if (tally.waiting) {
    return (
      <RollProgress
        tally={tally}
        midMeal={midMeal}
        failure={intake.failure}
        onRetry={intake.retry}
        onStop={intake.stop}
      />
    );
  }
  return report ? (
    <ScrollView style={styles.report}>
      <Notice
        tone={tally.unreadable || tally.surplus ? 'warning' : 'accent'}
        text={report}
        action={{ text: 'Dismiss', onPress: intake.dismissReport }}
      />
    </ScrollView>
  ) : null;
}

const styles = StyleSheet.create({ report: { maxHeight: 200 } });
