import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveActions, type SaveState } from '@/components/profile/SaveActions';
import { TextField } from '@/components/ui/TextField';

import { parseBirthYear } from './parseBirthYear';

interface BirthYearFormProps extends SaveState {
  birthYear: number | null;
  caption?: string;
  onSave: (birthYear: number | null) => void;
}

export function BirthYearForm({ birthYear, onSave, ...actionProps }: BirthYearFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const [text, setText] = useState(birthYear?.toString() ?? '');
  const [validationError, setValidationError] = useState<string>();

  function saveBirthYear(): void {
    const result = parseBirthYear(text, new Date().getFullYear());
    if (result.ok) onSave(result.birthYear);
    else setValidationError(result.message);
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('attributes.names.birthYear')}
        placeholder={t('attributes.birthYear.placeholder')}
        inputMode="numeric"
        autoComplete="birthdate-year"
        value={text}
        error={validationError}
        onChangeText={(nextText) => {
          setText(nextText);
          setValidationError(undefined);
        }}
        onSubmitEditing={saveBirthYear}
      />
      <SaveActions
        {...actionProps}
        onSave={saveBirthYear}
        onRemove={birthYear === null ? undefined : () => onSave(null)}
      />
    </>
  );
}
