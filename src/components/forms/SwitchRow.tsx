import { Switch } from 'react-native';
import { usePalette } from '@/theme';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...row}
      control={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: palette.coral, false: palette.fieldLine }}
          thumbColor={palette.onPhoto}
          activeThumbColor={palette.onPhoto}
          hitSlop={12}
        />
      }
    />
  );
}
