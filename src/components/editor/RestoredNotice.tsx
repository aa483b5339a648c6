import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { DiscardSheet } from './DiscardSheet';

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
      <DiscardSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        message={t('discard.projectMessage')}
        onConfirm={onDiscard}
      />
    </>
  );
}
