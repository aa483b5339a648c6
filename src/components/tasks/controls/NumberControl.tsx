import Diff from 'lucide-react-native/icons/diff';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

import type { TaskControlProps } from './TaskControlProps';

export function NumberControl({ task, input, error, onChange, onNext }: TaskControlProps): ReactElement {
  const { t } = useTranslation('tasks');
  const inputRef = useRef<TextInput>(null);
  const text = typeof input === 'string' ? input : '';
  const allowsNegative = task.min === null || task.min < 0;

  function toggleSign(): void {
    const trimmedText = text.trim();
    onChange(trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`);
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label={t('answerLabel')}
      placeholder={t('numberPlaceholder')}
      value={text}
      onChangeText={onChange}
      error={error}
      inputMode="decimal"
      autoComplete="off"
      onSubmitEditing={onNext}
      // The decimal pad of iOS has no minus key.
      trailing={
        allowsNegative && (
          <IconButton
            variant="plain"
            tone="accent"
            icon={Diff}
            label={t('toggleSign')}
            onPress={toggleSign}
          />
        )
      }
    />
  );
}
