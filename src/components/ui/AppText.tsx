import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Ink, TYPE, useInks } from '@/theme';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  kind?: keyof typeof TYPE;
  ink?: Ink;
  centred?: boolean;
}

export function AppText({
  kind = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: AppTextProps) {
  const color = useInks()[ink];
  return (
    <Text
      {...rest}
      style={[
        styles.text,
        styles[kind],
        color,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: {
    // In a browser one long word would otherwise push its neighbours out of a row.
    minWidth: 0,
    // A name in Arabic or Hebrew stays beside its photo.
    textAlign: 'left',
  },
  centred: { textAlign: 'center' },
});
