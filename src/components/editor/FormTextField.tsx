import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { countCodePoints } from '@/utils/countCodePoints';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Only colours the border, for a half-width field whose `FieldPair` shows the message. */
  hideError?: boolean;
  /** Other fields whose errors a change of this one can resolve. */
  dependents?: FieldPath<Values>[];
}

// A counter under every short text would be noise.
const COUNTER_THRESHOLD = 0.75;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  hideError = false,
  dependents,
  characterLimit = Infinity,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependents }}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          invalid={error !== undefined}
          error={hideError ? undefined : error?.message}
          accessibilityHint={error?.message ?? fieldProps.hint}
          characterLimit={
            countCodePoints(field.value) >= characterLimit * COUNTER_THRESHOLD ? characterLimit : undefined
          }
        />
      )}
    />
  );
}
