import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttributeList } from '@/components/attributes/AttributeList';
import { AttributeSheet } from '@/components/attributes/AttributeSheet';
import { type AttributeName, countFilledAttributes } from '@/components/attributes/profileAttributes';
import { SetupHeader } from '@/components/auth/SetupHeader';
import { StepFooter } from '@/components/auth/StepFooter';
import { StepIntro } from '@/components/auth/StepIntro';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useProfileEditor } from '@/hooks/profile/useProfileEditor';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { RootScreenProps } from '@/navigation/routes';

export function AttributeSetupScreen({ navigation, route }: RootScreenProps<'AttributeSetup'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const user = useCurrentUser();
  const update = useUpdateProfile();
  const editor = useProfileEditor<AttributeName>();

  return (
    <ScreenLayout
      header={
        <SetupHeader
          step={2}
          stepCount={2}
          backLabel={t('common:actions.back')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <StepFooter
          label={t(countFilledAttributes(user) === 0 ? 'roleSetup.skip' : 'roleSetup.finish')}
          mutation={update}
          onPress={() => update.mutate(route.params)}
        />
      }
    >
      <StepIntro title={t('roleSetup.attributesTitle')} description={t('roleSetup.attributesDescription')} />
      <AttributeList attributes={user} onEdit={editor.editField} />
      <Notice icon={ShieldCheck} message={t('roleSetup.attributesPrivacy')} />
      <AttributeSheet name={editor.editedField} attributes={user} {...editor.sheetProps} />
    </ScreenLayout>
  );
}
