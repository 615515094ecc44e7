import type {RefObject} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type {TextInput} from 'react-native';
import {TextField, type TextFieldProps} from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  /** For moving the focus at once: react-hook-form's setFocus waits, and misses keys typed meanwhile. */
  inputRef?: RefObject<TextInput | null>;
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns true, or the message to show beside the field. */
  validate(value: string): true | string;
}

/** A TextField that react-hook-form validates and can focus. */
export function FormTextField<Values extends FieldValues>({
  inputRef,
  control,
  name,
  validate,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name, rules: {validate}});
  return (
    <TextField
      ref={input => {
        field.ref(input);
        if (inputRef) {
          inputRef.current = input;
        }
      }}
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
