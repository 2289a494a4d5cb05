import { useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { ShieldSpotContext } from './TapShield';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Tappable({ style, onPress, ...rest }: TappableProps) {
  const shield = useContext(ShieldSpotContext);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => {
        // A keyboard or screen reader presses without a position.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x && y) {
          shield({ x, y });
        }
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
