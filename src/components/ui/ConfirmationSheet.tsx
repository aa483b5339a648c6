import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGroup } from './ActionGroup';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconComponent;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  /** While true, the sheet cannot be closed, so that the outcome is seen. */
  busy?: boolean;
  /** Disables the confirm button and says why. */
  disabledReason?: string;
  error?: string;
  children?: ReactNode;
}

export function ConfirmationSheet({
  visible,
  onClose,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  busy = false,
  disabledReason,
  error,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <Sheet
      visible={visible}
      onClose={() => {
        if (!busy) onClose();
      }}
      title={title}
      leading={icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} />}
      footer={
        <ActionGroup disabledReason={disabledReason} error={error}>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            busy={busy}
            disabled={disabledReason !== undefined}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
            disabled={busy}
          />
        </ActionGroup>
      }
    >
      {message !== undefined && <AppText tone="muted">{message}</AppText>}
      {children}
    </Sheet>
  );
}
