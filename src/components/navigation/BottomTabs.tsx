import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { CAPPED_TEXT, READING_WIDTH, themedStyles } from '@/theme';
import type { TabRoutes } from '@/types/routes';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Map: 'map',
  Journal: 'book-open',
  Places: 'map-pin',
  Tags: 'tag',
  Settings: 'settings',
};

interface TabProps {
  name: keyof TabRoutes;
  target: string;
  active: boolean;
  onChoose(name: string, target: string): void;
}

const Tab = memo(function TabButton({
  name,
  target,
  active,
  onChoose,
}: TabProps) {
  return (
    <Tappable
      // VoiceOver has no trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={active}
      style={useStyles().tab}
      onPress={() => onChoose(name, target)}>
      <Glyph name={ICONS[name]} size={24} ink={active ? 'coral' : 'muted'} />
      <AppText
        kind="small"
        ink={active ? 'accent' : 'muted'}
        numberOfLines={1}
        {...CAPPED_TEXT}>
        {name}
      </AppText>
    </Tappable>
  );
});

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  function choose(name: string, target: string) {
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          target={key}
          active={index === state.index}
          onChoose={choose}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    maxWidth: READING_WIDTH / 5,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
}));
