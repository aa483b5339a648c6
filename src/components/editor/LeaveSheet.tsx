import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { LeaveGuard } from '@/hooks/editor/useLeaveGuard';

interface LeaveSheetProps {
  guard: LeaveGuard;
  isOnline: boolean;
  /** Saves, and calls `onSaved` if that succeeds. */
  onSave: (onSaved: () => void) => void;
  onDiscard: () => void;
}

export function LeaveSheet({ guard, isOnline, onSave, onDiscard }: LeaveSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Sheet
      visible={guard.isConfirming}
      onClose={guard.cancelLeave}
      title={t('leave.title')}
      footer={
        <ActionGroup disabledReason={isOnline ? undefined : t('leave.offline')}>
          <Button
            label={t('leave.save')}
            disabled={!isOnline}
            onPress={() => {
              // The sheet would cover the field or the toast that explains a failure.
              guard.cancelLeave();
              onSave(guard.confirmLeave);
            }}
          />
          <Button variant="secondary" label={t('leave.finishLater')} onPress={guard.confirmLeave} />
          <Button
            variant="dangerText"
            label={t('leave.discard')}
            onPress={() => {
              onDiscard();
              guard.confirmLeave();
            }}
          />
        </ActionGroup>
      }
    >
      <AppText tone="muted">{t('leave.message')}</AppText>
    </Sheet>
  );
}
