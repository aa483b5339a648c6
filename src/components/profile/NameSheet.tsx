import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Sheet } from '@/components/ui/Sheet';

import { displayNameSchema } from './displayNameSchema';
import { NameField } from './NameField';
import { SaveActions, type SaveState } from './SaveActions';

interface NameFormProps extends SaveState {
  displayName: string;
  onSave: (changes: { displayName: string }) => void;
}

interface NameSheetProps extends NameFormProps {
  visible: boolean;
  onClose: () => void;
}

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function NameSheet({ visible, onClose, ...formProps }: NameSheetProps): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <Sheet visible={visible} onClose={onClose} title={t('name.edit')}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ displayName, onSave, ...saveState }: NameFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName },
  });
  const saveName = handleSubmit((changes) => onSave(changes));

  return (
    <>
      <NameField
        autoFocus
        control={control}
        name="displayName"
        hint={t('name.hint')}
        onSubmitEditing={() => void saveName()}
      />
      <SaveActions {...saveState} onSave={() => void saveName()} />
    </>
  );
}
