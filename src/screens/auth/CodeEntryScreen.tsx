import { type ReactElement, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/auth/CodeField';
import { CODE_LENGTH } from '@/components/auth/extractCode';
import { ResendButton } from '@/components/auth/ResendButton';
import { StepIntro } from '@/components/auth/StepIntro';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequestSignInCode } from '@/hooks/auth/useRequestSignInCode';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage, getRefusal } from '@/services/api/apiErrors';
import { useSignInStore } from '@/stores/useSignInStore';
import { spacing } from '@/theme/tokens';
import { playErrorHaptic } from '@/utils/haptics';

const RESEND_DELAY_MS = 30_000;

export function CodeEntryScreen({ navigation }: RootScreenProps<'CodeEntry'>): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const codeRequest = useSignInStore((state) => state.codeRequest);
  const signIn = useSignIn();
  const resend = useRequestSignInCode();
  const [code, setCode] = useState('');
  if (!codeRequest) return null;

  const { email, sentAt } = codeRequest;
  const refusal = getRefusal(signIn.error);
  const isCodeUnusable = refusal?.code === 'CODE_EXPIRED' || refusal?.code === 'CODE_LOCKED';

  function submitCode(completeCode: string): void {
    resend.reset();
    signIn.mutate(
      { email, code: completeCode },
      {
        onError: (error) => {
          playErrorHaptic();
          // After a network failure the code may be right, so it stays for the retry.
          if (getRefusal(error)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending) return;
    signIn.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    resend.mutate(email, { onSuccess: () => changeCode('') });
  }

  return (
    <ScreenLayout header={<StackHeader onBack={() => navigation.goBack()} />}>
      <StepIntro
        title={t('code.title')}
        description={
          <Trans t={t} i18nKey="code.description" components={{ email: <EmailText email={email} /> }} />
        }
      />
      <CodeField
        label={t('code.label')}
        code={code}
        error={refusal?.message}
        hint={signIn.isPending ? t('code.checking') : undefined}
        onChange={changeCode}
      />
      <View style={styles.links}>
        <ResendButton
          key={sentAt}
          availableAt={isCodeUnusable ? sentAt : sentAt + RESEND_DELAY_MS}
          busy={resend.isPending}
          disabled={!isOnline}
          onPress={resendCode}
        />
        <Button variant="text" label={t('code.changeEmail')} onPress={() => navigation.goBack()} />
      </View>
      {!isOnline && !signIn.isError && <OfflineBanner message={t('code.offline')} />}
      {signIn.isError && !refusal && (
        <Notice
          tone="danger"
          message={getErrorMessage(signIn.error)}
          action={{ label: t('common:actions.retry'), onPress: () => submitCode(code) }}
        />
      )}
      {resend.isError && <Notice tone="danger" message={getErrorMessage(resend.error)} />}
      {resend.isSuccess && <Notice tone="success" message={t('code.resent')} />}
    </ScreenLayout>
  );
}

/** Keeps the address out of the string that `Trans` parses as markup. */
function EmailText({ email }: { email: string }): ReactElement {
  return <AppText variant="bodyStrong">{email}</AppText>;
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
