import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, CORNER, GAP, themedStyles } from '@/theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../ui/AppText';

interface FieldFrameProps {
  label?: string;
  error?: string | null;
  hint?: string | null;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label ? <AppText kind="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" kind="small" ink="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText kind="small" ink="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const useFieldBox = themedStyles(palette => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    borderRadius: CORNER.control,
  },
  focused: {
    borderColor: palette.coral,
    boxShadow: `0 0 0 1px ${palette.coral}`,
  },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
