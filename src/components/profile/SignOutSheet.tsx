import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface SignOutSheetProps {
  visible: boolean;
  hasUnsyncedAnswers: boolean;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function SignOutSheet({ hasUnsyncedAnswers, ...sheetProps }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const variant = hasUnsyncedAnswers ? 'unsynced' : 'synced';

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={hasUnsyncedAnswers ? CloudOff : LogOut}
      destructive={hasUnsyncedAnswers}
      title={t(`${variant}.title`)}
      message={t(`${variant}.message`)}
      confirmLabel={t(`${variant}.confirm`)}
      cancelLabel={t('stay')}
    />
  );
}
