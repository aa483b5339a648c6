import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Controller, useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { getTaskTypeLabel } from '@/components/tasks/taskTypes';
import { DropdownField } from '@/components/ui/DropdownField';
import { IconText } from '@/components/ui/IconText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { editorLimits } from '@/utils/editor/editorLimits';
import {
  hasOptions,
  LIMIT_KIND_BY_TYPE,
  parseOptions,
  TASK_TYPES,
  type EditorTask,
  type TaskFormValues,
} from '@/utils/editor/taskForm';

import { FieldPair } from './FieldPair';
import { FormTextField } from './FormTextField';

interface TaskFieldsProps {
  control: Control<TaskFormValues, unknown, EditorTask>;
  isNew: boolean;
}

// The iOS number pads have no minus key.
const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TaskFields({ control, isNew }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const { errors } = useFormState({ control });
  const { field: type } = useController({ control, name: 'type' });
  const optionCount = parseOptions(useWatch({ control, name: 'options' })).length;
  const limitKind = LIMIT_KIND_BY_TYPE[type.value];

  function renderLimitField(name: 'min' | 'max', label: string): ReactElement {
    return (
      <FormTextField
        hideError
        control={control}
        name={name}
        dependents={['min', 'max']}
        label={label}
        placeholder={t('task.noLimit')}
        keyboardType={limitKind === 'value' ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
      />
    );
  }

  return (
    <>
      <DropdownField
        label={t('task.type')}
        options={TASK_TYPES.map((value) => ({ value, label: getTaskTypeLabel(value) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="prompt"
        autoFocus={isNew}
        label={t('task.prompt')}
        placeholder={t('task.promptPlaceholder')}
        characterLimit={editorLimits.prompt.max}
      />
      {hasOptions(type.value) && (
        <FormTextField
          multiline
          control={control}
          name="options"
          dependents={['min', 'max']}
          label={t('task.options')}
          placeholder={t('task.optionsPlaceholder')}
          hint={
            optionCount === 0 ? t('task.optionsHint') : t('task.optionsHintWithCount', { count: optionCount })
          }
        />
      )}
      {type.value === 'rating' && <IconText icon={Info} text={t('task.ratingHint')} />}
      {limitKind && (
        <FieldPair
          errors={[errors.min?.message, errors.max?.message]}
          first={renderLimitField('min', t(`task.min.${limitKind}`))}
          second={renderLimitField('max', t(`task.max.${limitKind}`))}
        />
      )}
      <ListGroup>
        <Controller
          control={control}
          name="required"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label={t('task.required')}
              description={t(value ? 'task.requiredHint' : 'task.optionalHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </ListGroup>
    </>
  );
}
