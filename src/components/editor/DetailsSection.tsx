import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Controller, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DropdownField } from '@/components/ui/DropdownField';
import { IconText } from '@/components/ui/IconText';
import { PickerField } from '@/components/ui/PickerField';
import { zCategory } from '@/services/api/generated/zod.gen';
import type { DatePickerProps } from '@/services/device/deviceServices';
import { editorLimits } from '@/utils/editor/editorLimits';
import type { ProjectFormControl } from '@/utils/editor/projectForm';
import { formatFullDate, toCalendarDate } from '@/utils/formatDate';
import { formatCentsInput } from '@/utils/formatNumber';

import { FieldPair } from './FieldPair';
import { FocusTarget } from './FocusTarget';
import { FormTextField } from './FormTextField';
import { HourlyRateNote } from './HourlyRateNote';
import { ProjectTextFields } from './ProjectTextFields';

interface DetailsSectionProps {
  control: ProjectFormControl;
  DatePicker: ComponentType<DatePickerProps>;
}

export function DetailsSection({ control, DatePicker }: DetailsSectionProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { errors } = useFormState({ control });
  const {
    field: { ref: deadlineRef, value: deadline, onChange: setDeadline },
  } = useController({ control, name: 'deadline' });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const categories = zCategory.options.map((value) => ({ value, label: t(`common:categories.${value}`) }));
  const numberFieldProps = { control, hideError: true, inputMode: 'numeric' } as const;

  return (
    <>
      <ProjectTextFields control={control} />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <DropdownField
            label={t('details.category')}
            options={categories}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FieldPair
        errors={[errors.reward?.message, errors.estMinutes?.message]}
        first={
          <FormTextField
            {...numberFieldProps}
            name="reward"
            label={t('details.reward')}
            inputMode="decimal"
            prefix="$"
            placeholder={formatCentsInput(0)}
          />
        }
        second={<FormTextField {...numberFieldProps} name="estMinutes" label={t('details.estMinutes')} />}
      />
      <HourlyRateNote control={control} />
      <FocusTarget ref={deadlineRef}>
        <FieldPair
          minFieldWidth={150}
          errors={[errors.slots?.message, errors.deadline?.message]}
          first={<FormTextField {...numberFieldProps} name="slots" label={t('details.slots')} />}
          second={
            <PickerField
              label={t('details.deadline')}
              value={formatFullDate(deadline)}
              icon={Calendar}
              invalid={errors.deadline !== undefined}
              onPress={() => {
                Keyboard.dismiss();
                setIsPickingDate(!isPickingDate);
              }}
            />
          }
        />
      </FocusTarget>
      {isPickingDate && (
        <FocusTarget focusOnMount>
          <DatePicker
            label={t('details.deadline')}
            value={deadline}
            minimumDate={toCalendarDate(new Date())}
            onSelect={(date) => {
              setIsPickingDate(false);
              setDeadline(date);
            }}
            onDismiss={() => setIsPickingDate(false)}
          />
        </FocusTarget>
      )}
      <IconText icon={Info} text={t('details.slotsAndDeadlineHint')} />
      <FormTextField
        multiline
        control={control}
        name="consentText"
        label={t('details.consentText')}
        placeholder={t('details.consentPlaceholder')}
        hint={t('details.consentHint')}
        characterLimit={editorLimits.consentText.max}
      />
    </>
  );
}
