import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface NameFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'autoFocus' | 'hint' | 'onSubmitEditing' | 'style'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function NameField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: NameFieldProps<Values>): ReactElement {
  const { t } = useTranslation('profile');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      label={t('name.label')}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
