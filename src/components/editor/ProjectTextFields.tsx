import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { editorLimits } from '@/utils/editor/editorLimits';
import type { ProjectFormControl } from '@/utils/editor/projectForm';

import { FormTextField } from './FormTextField';

interface ProjectTextFieldsProps {
  control: ProjectFormControl;
}

export function ProjectTextFields({ control }: ProjectTextFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('details.title')}
        placeholder={t('details.titlePlaceholder')}
        characterLimit={editorLimits.title.max}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('details.description')}
        placeholder={t('details.descriptionPlaceholder')}
        characterLimit={editorLimits.description.max}
      />
    </>
  );
}
