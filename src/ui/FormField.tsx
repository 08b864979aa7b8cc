import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Words the schema's complaint in the agent's language. */
  errorFor?: (error: FieldError) => string;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorFor,
  onBlur,
  onChangeText,
  ref,
  ...props
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const input = useRef<TextInput>(null);

  // The form focuses its first invalid field, and the caller moves on to the next one.
  useImperativeHandle(field.ref, () => input.current, []);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  return (
    <Field
      {...props}
      ref={input}
      value={field.value ?? ''}
      error={error && (errorFor?.(error) ?? error.message)}
      onChangeText={(value) => {
        field.onChange(value);
        onChangeText?.(value);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
