import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CORNER, usePalette } from '@/theme';
import { Tappable } from '../ui/Tappable';

interface HeartButtonProps {
  filled: boolean;
  look?: 'plain' | 'overPhoto';
  onPress(): void;
}

const HEART = 'M12 21 3.6 12.5A5.4 5.4 0 0 1 12 5.8a5.4 5.4 0 0 1 8.4 6.7z';

function Heart({
  size,
  fill,
  stroke,
}: {
  size: number;
  fill: string;
  stroke: string;
}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={HEART}
        fill={fill}
        stroke={stroke}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function HeartMark() {
  const { coral } = usePalette();
  return (
    <View accessible role="img" aria-label="Hearted">
      <Heart size={14} fill={coral} stroke={coral} />
    </View>
  );
}

export function HeartButton({
  filled,
  look = 'plain',
  onPress,
}: HeartButtonProps) {
  const { coral, text, onPhoto, overPhoto } = usePalette();
  const ink = look === 'plain' ? text : onPhoto;
  return (
    <Tappable
      role="checkbox"
      aria-label="Favourite"
      aria-checked={filled}
      onPress={onPress}
      style={[
        styles.button,
        look === 'overPhoto' && { backgroundColor: overPhoto },
      ]}>
      <Heart
        size={24}
        fill={filled ? coral : 'none'}
        stroke={filled ? coral : ink}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 10, borderRadius: CORNER.round },
});
