import { MAX_NAME_LENGTH } from '@/constants/limits';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      end={
        props.value !== '' && (
          <IconButton
            icon="x"
            look="quiet"
            label="Clear text"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
