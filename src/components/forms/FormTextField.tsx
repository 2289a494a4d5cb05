import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A text field bound to the surrounding form. */
export function FormTextField({
  name,
  onChangeText,
  ...rest
}: TextFieldProps & { name: string }) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
