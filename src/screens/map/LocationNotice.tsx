import { useAtomValue } from 'jotai';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { useLinks } from '@/hooks/useLinks';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { locationAccessAtom } from '@/store/atoms/location';
import type { LocationAccess } from '@/types/platform';

const TEXTS: Partial<Record<LocationAccess, string>> = {
  off: 'Location is off on this device.',
  denied: 'Location is off for Spoonmark.',
};

/** Once dismissed, it stays away until "My location" is tapped. */
export function LocationNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const text = TEXTS[useAtomValue(locationAccessAtom)];
  const isWanted = usePreference('showLocationNotice');
  const update = useUpdatePreferences();
  const { openSettings } = useLinks();
  return text && isWanted ? (
    <View style={style}>
      <Notice
        tone="warning"
        icon="map-pin"
        text={text}
        action={{ text: 'Open settings', onPress: openSettings }}
        onDismiss={() => update({ showLocationNotice: false })}
      />
    </View>
  ) : null;
}
