import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveActions, type SaveState } from '@/components/profile/SaveActions';
import { i18n } from '@/i18n/i18n';
import { zProfileUpdateInput } from '@/services/api/generated/zod.gen';

import type { ChoiceField } from './attributeNames';
import { ChoiceList } from './ChoiceList';

interface ChoiceFormProps extends SaveState {
  field: ChoiceField;
  savedValues: string[];
  caption?: string;
  onSave: (values: string[]) => void;
}

function validateLanguageCount(languages: string[]): string | undefined {
  const issue = zProfileUpdateInput.safeParse({ languages }).error?.issues[0];
  return issue?.code === 'too_big'
    ? i18n.t('profile:choices.tooMany', { count: Number(issue.maximum) })
    : undefined;
}

export function ChoiceForm({
  field,
  savedValues,
  onSave,
  disabledReason,
  ...actionProps
}: ChoiceFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const [values, setValues] = useState(savedValues);
  const isLanguage = field === 'language';
  const hasSavedValue = savedValues.length > 0;

  function getSelectionProblem(): string | undefined {
    if (values.length === 0 && !hasSavedValue) return t(isLanguage ? 'choices.pickAny' : 'choices.pickOne');
    return isLanguage ? validateLanguageCount(values) : undefined;
  }

  return (
    <>
      <ChoiceList field={field} multiple={isLanguage} values={values} onChange={setValues} />
      <SaveActions
        {...actionProps}
        disabledReason={disabledReason ?? getSelectionProblem()}
        onSave={() => onSave(values)}
        onRemove={hasSavedValue ? () => onSave([]) : undefined}
      />
    </>
  );
}
