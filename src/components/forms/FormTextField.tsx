import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A text field bound to the surrounding form. */
export function FormTextField({
  name,
  onChangeText,
  ...rest
}: TextFieldProps & { name: string }) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
