import { View } from 'react-native';
import { CAPPED_TEXT, GAP, themedStyles } from '@/theme';
import { grouped } from '@/utils/text';
import { ActionButton } from '../forms/ActionButton';
import type { TopBarProps } from '../navigation/TopBar';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';

interface SelectionBarProps {
  count: number;
  actions: {
    icon: GlyphName;
    text: string;
    danger?: boolean;
    onPress(): void;
  }[];
}

/** What can be done with the ticked items. It goes last in a page that does not scroll. */
export function SelectionBar({ count, actions }: SelectionBarProps) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      {actions.map(({ icon, text, danger, onPress }) => (
        <Tappable
          key={text}
          disabled={count === 0}
          onPress={onPress}
          style={styles.action}>
          <Glyph name={icon} ink={danger ? 'danger' : 'text'} />
          <AppText
            kind="label"
            ink={danger ? 'danger' : 'text'}
            centred
            {...CAPPED_TEXT}>
            {text}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

/** A page's title and corner buttons while selecting. */
export const selectionTopBar = (
  count: number,
  { onSelectAll, onEnd }: { onSelectAll(): void; onEnd(): void },
): TopBarProps => ({
  title: `${grouped(count)} selected`,
  left: <IconButton icon="x" label="Stop selecting" onPress={onEnd} />,
  right: (
    <ActionButton
      kind="text"
      text="All"
      label="Select all"
      onPress={onSelectAll}
    />
  ),
});

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: GAP.sm,
    backgroundColor: palette.coralTint,
  },
  action: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
}));
