import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns true, or the message to show beside the field. */
  validate(value: string): true | string;
}

/** A TextField that react-hook-form validates and can focus. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name, rules: {validate}});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      // The keyboard stays open when its return key moves to the next field.
      submitBehavior={
        textFieldProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'
      }
      {...textFieldProps}
    />
  );
}
