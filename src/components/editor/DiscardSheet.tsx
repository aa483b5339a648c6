import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface DiscardSheetProps {
  visible: boolean;
  message: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <ConfirmationSheet
      {...props}
      destructive
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keepEditing')}
    />
  );
}
