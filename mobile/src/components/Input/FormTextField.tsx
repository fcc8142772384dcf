import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. `errorMessage` is for a server refusal; a validation error takes precedence. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      value={field.value}
      onChangeText={handleChangeText}
      errorMessage={fieldState.error?.message ?? errorMessage}
      {...props}
    />
  );
}
