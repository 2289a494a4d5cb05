import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, useHasLargeText } from '@/theme';
import type { Tone } from '@/types/feedback';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphCircle } from './GlyphCircle';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  /** The title in other letters, on a line of its own. */
  otherTitle?: string | null;
  subtitle?: string | null;
  icon?: GlyphName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  /** Something to read at the end of the row, in place of the chevron. */
  detail?: ReactNode;
  /** A control of its own at the end of the row, in place of the chevron. */
  control?: ReactNode;
  /** Makes the row a radio button or checkbox. */
  choice?: { role: 'radio' | 'checkbox'; checked: boolean };
  onPress?(): void;
}

const CHOICE_GLYPHS = {
  radio: { on: 'check-circle', off: 'circle' },
  checkbox: { on: 'check-square', off: 'square' },
} as const;

export function ListRow({
  title,
  otherTitle,
  subtitle,
  icon,
  tone,
  leading,
  detail,
  control,
  choice,
  onPress,
}: ListRowProps) {
  const large = useHasLargeText();
  const content = (
    <>
      {!large && (icon ? <GlyphCircle name={icon} tone={tone} /> : leading)}
      <View style={styles.words}>
        <AppText
          kind="item"
          ink={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={3}>
          {title}
        </AppText>
        {otherTitle ? (
          <AppText kind="detail" numberOfLines={2}>
            {otherTitle}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText kind="small" ink="muted">
            {subtitle}
          </AppText>
        ) : null}
        {large && detail}
      </View>
      {!large && detail}
      {choice && (
        <Glyph
          name={CHOICE_GLYPHS[choice.role][choice.checked ? 'on' : 'off']}
          ink={choice.checked ? 'accent' : 'fieldLine'}
          size={24}
        />
      )}
      {onPress && detail === undefined && !control && !choice && (
        <Glyph name="chevron-right" ink="fieldLine" />
      )}
    </>
  );
  const style = [styles.main, !!control && styles.beside];
  const main = onPress ? (
    <Tappable
      role={choice?.role ?? 'button'}
      aria-checked={choice?.checked}
      onPress={onPress}
      style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
  return control ? (
    <View style={styles.row}>
      {main}
      {control}
    </View>
  ) : (
    main
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  beside: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: GAP.sm,
  },
  words: { flex: 1, gap: 2 },
});
