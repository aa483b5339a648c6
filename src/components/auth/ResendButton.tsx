import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSecondsUntil } from '@/hooks/auth/useSecondsUntil';

interface ResendButtonProps {
  /** Milliseconds since the epoch. Until then, a countdown replaces the button. */
  availableAt: number;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAt, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const seconds = useSecondsUntil(availableAt);

  if (seconds === 0) return <Button variant="text" label={t('code.resend')} {...buttonProps} />;
  return (
    <AppText tone="muted" role="timer">
      {t('code.resendIn', { time: `0:${String(seconds).padStart(2, '0')}` })}
    </AppText>
  );
}
