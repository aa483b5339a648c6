import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

interface RejectionNoticeProps {
  reason: string;
  onContactSupport: () => void;
}

export function RejectionNotice({ reason, onContactSupport }: RejectionNoticeProps): ReactElement {
  const { t } = useTranslation('work');
  return (
    <Notice
      tone="danger"
      icon={MessageSquareText}
      title={t('providerReason')}
      message={reason}
      action={{ label: t('contactSupport'), onPress: onContactSupport }}
    />
  );
}
