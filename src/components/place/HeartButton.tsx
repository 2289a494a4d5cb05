import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { Tappable } from '../ui/Tappable';

interface HeartButtonProps {
  filled: boolean;
  onPress(): void;
}

const HEART = 'M12 21 3.6 12.5A5.4 5.4 0 0 1 12 5.8a5.4 5.4 0 0 1 8.4 6.7z';

export function HeartButton({ filled, onPress }: HeartButtonProps) {
  const { coral, text } = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-label="Favourite"
      aria-checked={filled}
      onPress={onPress}
      style={styles.button}>
      <Svg width={24} height={24}>
        <Path
          d={HEART}
          fill={filled ? coral : 'none'}
          stroke={filled ? coral : text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { padding: 10 } });
