import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { StepFooter } from '@/components/auth/StepFooter';
import { StepIntro } from '@/components/auth/StepIntro';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextField } from '@/components/ui/TextField';
import { useRequestSignInCode } from '@/hooks/auth/useRequestSignInCode';
import type { RootScreenProps } from '@/navigation/routes';
import { zCodeRequestInput } from '@/services/api/generated/zod.gen';
import { useSignInStore } from '@/stores/useSignInStore';

const emailFormSchema = z.object({ email: z.string().trim().toLowerCase() }).pipe(zCodeRequestInput);

export function EmailEntryScreen({ navigation }: RootScreenProps<'EmailEntry'>): ReactElement {
  const { t } = useTranslation('auth');
  const lastEmail = useSignInStore((state) => state.codeRequest?.email);
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: lastEmail ?? '' },
  });

  const sendCode = handleSubmit(({ email }) => {
    // The keyboard's Send key stays active while the button is busy.
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry') });
  });

  return (
    <ScreenLayout
      header={<StackHeader onBack={() => navigation.goBack()} />}
      footer={
        <StepFooter label={t('email.sendCode')} mutation={codeRequest} onPress={() => void sendCode()} />
      }
    >
      <StepIntro title={t('email.title')} description={t('email.description')} />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            ref={field.ref}
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.value}
            error={fieldState.invalid ? t('email.invalid') : undefined}
            onChangeText={field.onChange}
            onSubmitEditing={() => void sendCode()}
          />
        )}
      />
    </ScreenLayout>
  );
}
