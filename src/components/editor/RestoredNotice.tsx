import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';

interface RestoredNoticeProps {
  onDiscard: () => void;
}

export function RestoredNotice({ onDiscard }: RestoredNoticeProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="info"
        icon={RotateCcw}
        message={t('restored.message')}
        action={{ label: t('restored.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('discard.title')}
        message={t('discard.projectMessage')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keepEditing')}
        onConfirm={onDiscard}
      />
    </>
  );
}
