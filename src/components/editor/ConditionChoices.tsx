import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GENDERS, getChoiceName, type ChoiceField } from '@/components/attributes/attributeNames';
import { ChoiceList } from '@/components/attributes/ChoiceList';
import { Button } from '@/components/ui/Button';
import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';
import { Sheet } from '@/components/ui/Sheet';
import { toggleItem } from '@/utils/toggleItem';

interface ConditionChoicesProps {
  field: ChoiceField;
  values: string[];
  onChange: (values: string[]) => void;
}

/** The values of a list condition as pills. Countries and languages are added from a searchable sheet. */
export function ConditionChoices({ field, values, onChange }: ConditionChoicesProps): ReactElement {
  const { t } = useTranslation(['editor', 'profile', 'common']);
  const [isPicking, setIsPicking] = useState(false);

  function toggleValue(value: string): void {
    onChange(toggleItem(values, value));
  }

  if (field === 'gender') {
    return (
      <PillRow>
        {GENDERS.map((gender) => (
          <FilterPill
            key={gender}
            role="checkbox"
            label={getChoiceName(field, gender)}
            selected={values.includes(gender)}
            onPress={() => toggleValue(gender)}
          />
        ))}
      </PillRow>
    );
  }

  const chooseLabel = t(`condition.choose.${field}`);
  return (
    <PillRow>
      {values.map((value) => (
        <FilterPill
          key={value}
          label={getChoiceName(field, value)}
          aria-label={t('condition.removeValue', { value: getChoiceName(field, value) })}
          trailingIcon={X}
          onPress={() => toggleValue(value)}
        />
      ))}
      <Button
        variant="text"
        icon={values.length === 0 ? Plus : undefined}
        label={values.length === 0 ? chooseLabel : t('condition.addValue')}
        aria-label={chooseLabel}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t(`profile:choices.titles.${field}`)}
        subtitle={t('profile:choices.selectedCount', { count: values.length })}
        scroll={false}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsPicking(false)} />}
      >
        <ChoiceList multiple field={field} values={values} onChange={onChange} />
      </Sheet>
    </PillRow>
  );
}
