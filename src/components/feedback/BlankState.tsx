import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, useHasLargeText, useIsShort } from '@/theme';
import { ActionButton, type ActionButtonProps } from '../forms/ActionButton';
import { AppText } from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import { GlyphCircle } from '../ui/GlyphCircle';

interface BlankStateProps {
  icon: GlyphName;
  title: string;
  message: string;
  action?: ActionButtonProps;
  children?: ReactNode;
}

export function BlankState({
  icon,
  title,
  message,
  action,
  children,
}: BlankStateProps) {
  const short = useIsShort();
  const large = useHasLargeText();
  return (
    <View style={[styles.state, (short || large) && styles.tight]}>
      {!large && <GlyphCircle name={icon} size={short ? 48 : 80} />}
      <View style={styles.words}>
        <AppText kind="strong" centred>
          {title}
        </AppText>
        <AppText kind="detail" ink="muted" centred>
          {message}
        </AppText>
      </View>
      {action && <ActionButton {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.md,
    padding: GAP.lg,
  },
  tight: { gap: GAP.sm, padding: 12 },
  words: { gap: GAP.xs, maxWidth: 340 },
});
