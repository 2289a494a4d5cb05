import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, TONES, useHasLargeText, usePalette } from '@/theme';
import type { Tone } from '@/types/feedback';
import { ActionButton } from '../forms/ActionButton';
import { Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { text: string; onPress(): void };
  /** Puts a cross after the action. */
  onDismiss?(): void;
}

export const TONE_ICONS: Record<Tone, GlyphName> = {
  accent: 'info',
  success: 'check',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Notice({
  text,
  tone = 'accent',
  icon,
  action,
  onDismiss,
}: NoticeProps) {
  const { ink, tint } = TONES[tone];
  const backgroundColor = usePalette()[tint];
  const large = useHasLargeText();
  useAnnouncement(tone === 'danger' && text);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}>
      <View
        style={[
          styles.message,
          onDismiss && styles.narrow,
          large && styles.alone,
        ]}>
        <Glyph name={icon ?? TONE_ICONS[tone]} ink={ink} />
        <AppText kind="detail" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && (
        <Row style={styles.actions}>
          <ActionButton kind="text" {...action} />
          {onDismiss && (
            <IconButton
              icon="x"
              look="quiet"
              label="Dismiss"
              onPress={onDismiss}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 12,
    paddingRight: GAP.sm,
    borderRadius: CORNER.tile,
  },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  actions: { flexShrink: 1 },
  narrow: { flexBasis: 150 },
  alone: { flexBasis: '100%' },
  text: { flex: 1, minWidth: 0 },
});
