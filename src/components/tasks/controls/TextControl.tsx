import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { getMaxTextLength } from '@/utils/answers/answerLimits';

import type { TaskControlProps } from './TaskControlProps';

export function TextControl({ task, input, error, onChange, onNext }: TaskControlProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isMultiline = task.type === 'longText';

  return (
    <TextField
      label={t('answerLabel')}
      placeholder={t('textPlaceholder')}
      value={typeof input === 'string' ? input : ''}
      onChangeText={onChange}
      characterLimit={getMaxTextLength(task)}
      error={error}
      multiline={isMultiline}
      autoComplete="off"
      enterKeyHint={isMultiline ? undefined : 'next'}
      onSubmitEditing={isMultiline ? undefined : onNext}
    />
  );
}
