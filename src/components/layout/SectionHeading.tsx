import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme';
import { AppText } from '../ui/AppText';

export interface SectionHeadingProps {
  title: string;
  /** A few quiet words at the far end, such as a count. */
  aside?: string | null;
}

export function SectionHeading({ title, aside }: SectionHeadingProps) {
  const heading = (
    <AppText role="heading" aria-level={2} kind="heading" style={styles.title}>
      {title}
    </AppText>
  );
  return aside ? (
    <View style={styles.line}>
      {heading}
      <AppText kind="small" ink="muted">
        {aside}
      </AppText>
    </View>
  ) : (
    heading
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  title: { flexShrink: 1 },
});
