import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveState } from '@/components/profile/SaveActions';
import { Sheet } from '@/components/ui/Sheet';

import { GENDERS } from './attributeNames';
import { BirthYearForm } from './BirthYearForm';
import { ChoiceForm } from './ChoiceForm';
import { type AttributeName, formatAttribute, type ProfileAttributes } from './profileAttributes';

interface AttributeSheetProps extends SaveState {
  /** The attribute to edit, or null while the sheet is closed. */
  name: AttributeName | null;
  attributes: ProfileAttributes;
  onSave: (changes: Partial<ProfileAttributes>) => void;
  onClose: () => void;
}

export function AttributeSheet({ name, onClose, ...formProps }: AttributeSheetProps): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <Sheet
      visible={name !== null}
      onClose={onClose}
      title={name === null ? '' : t(`attributes.questions.${name}`)}
      scroll={name === 'birthYear' || name === 'gender'}
    >
      {name !== null && <AttributeForm key={name} name={name} {...formProps} />}
    </Sheet>
  );
}

interface AttributeFormProps extends Omit<AttributeSheetProps, 'onClose'> {
  name: AttributeName;
}

function AttributeForm({ name, attributes, onSave, ...saveState }: AttributeFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const isChange = formatAttribute(attributes, name) !== undefined;
  const formProps = { ...saveState, caption: isChange ? t('attributes.changeNotice') : undefined };
  const { birthYear, country, gender, languages } = attributes;

  switch (name) {
    case 'birthYear':
      return (
        <BirthYearForm {...formProps} birthYear={birthYear} onSave={(year) => onSave({ birthYear: year })} />
      );
    case 'country':
      return (
        <ChoiceForm
          {...formProps}
          field="country"
          savedValues={country ? [country] : []}
          onSave={([code]) => onSave({ country: code ?? null })}
        />
      );
    case 'gender':
      return (
        <ChoiceForm
          {...formProps}
          field="gender"
          savedValues={gender ? [gender] : []}
          onSave={(values) => onSave({ gender: GENDERS.find((value) => values.includes(value)) ?? null })}
        />
      );
    case 'languages':
      return (
        <ChoiceForm
          {...formProps}
          field="language"
          savedValues={languages}
          onSave={(codes) => onSave({ languages: codes })}
        />
      );
  }
}
