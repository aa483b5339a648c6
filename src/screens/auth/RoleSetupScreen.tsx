import { zodResolver } from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { RoleOptions } from '@/components/auth/RoleOptions';
import { SetupHeader } from '@/components/auth/SetupHeader';
import { StepFooter } from '@/components/auth/StepFooter';
import { StepIntro } from '@/components/auth/StepIntro';
import { displayNameSchema } from '@/components/profile/displayNameSchema';
import { NameField } from '@/components/profile/NameField';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import type { RootScreenProps } from '@/navigation/routes';
import { zProfileUpdateInput } from '@/services/api/generated/zod.gen';
import { spacing } from '@/theme/tokens';

const roleFormSchema = z.object({
  roles: zProfileUpdateInput.shape.roles.unwrap(),
  displayName: displayNameSchema,
});

export function RoleSetupScreen({ navigation }: RootScreenProps<'RoleSetup'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const update = useUpdateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: { roles: [], displayName: '' },
  });
  const { field: rolesField, fieldState: rolesState } = useController({ control, name: 'roles' });
  const isProvider = rolesField.value.includes('provider');
  const isProviderOnly = isProvider && rolesField.value.length === 1;

  const submitForm = handleSubmit((profile) => {
    // Saving the roles ends set-up, so a participant's are saved by the next step.
    if (isProviderOnly) update.mutate(profile);
    else navigation.navigate('AttributeSetup', profile);
  });

  return (
    <ScreenLayout
      header={
        <SetupHeader
          step={1}
          stepCount={isProviderOnly ? 1 : 2}
          backLabel={t('roleSetup.useAnotherAccount')}
          onBack={() => signOut.mutate()}
        />
      }
      footer={
        <StepFooter
          label={t('common:actions.continue')}
          mutation={update}
          onPress={() => void submitForm()}
        />
      }
    >
      <StepIntro title={t('roleSetup.title')} description={t('roleSetup.description')} />
      <RoleOptions roles={rolesField.value} hasError={rolesState.invalid} onChange={rolesField.onChange} />
      <NameField control={control} name="displayName" style={styles.name} />
      {!isProviderOnly && <Notice icon={ShieldCheck} message={t('roleSetup.namePrivacy')} />}
      {isProvider && <Notice icon={Megaphone} message={t('roleSetup.nameIsPublic')} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
});
