import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/FieldLayout';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';

import { type ChoiceField, getChoiceName } from './attributeNames';
import { ChoiceList } from './ChoiceList';

interface ChoicePickerFieldProps extends FieldProps {
  field: ChoiceField;
  values: string[];
  onChange: (values: string[]) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** A form field that holds any number of countries, languages or genders. */
export function ChoicePickerField({
  field,
  values,
  onChange,
  ...fieldProps
}: ChoicePickerFieldProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const names = values.map((value) => getChoiceName(field, value));

  return (
    <>
      <PickerField
        {...fieldProps}
        value={names.length > 0 ? names.join(', ') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`choices.titles.${field}`)}
        subtitle={t('choices.selectedCount', { count: values.length })}
        scroll={field === 'gender'}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <ChoiceList multiple field={field} values={values} onChange={onChange} />
      </Sheet>
    </>
  );
}
