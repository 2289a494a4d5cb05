import { StyleSheet, View } from 'react-native';
import { CORNER } from '@/theme';
import { ColorDot } from '../ui/ColorDot';

export function TagBadge({ color }: { color: string }) {
  return (
    <View style={[styles.badge, { backgroundColor: `${color}29` }]}>
      <ColorDot color={color} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 13, borderRadius: CORNER.round },
});
