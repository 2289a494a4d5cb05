import { useContext, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { focusView, notePress } from './lastPressed';
import { ShieldSpotContext } from './TapShield';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Tappable({ style, onPress, ...rest }: TappableProps) {
  const shield = useContext(ShieldSpotContext);
  const control = useRef<View>(null);
  return (
    <Pressable
      ref={control}
      role="button"
      {...rest}
      onPress={event => {
        // A keyboard or screen reader presses without a position.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x && y) {
          shield({ x, y });
        }
        notePress(() => focusView(control.current));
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
