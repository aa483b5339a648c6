import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { Button } from '@/components/ui/Button';

export interface SaveState {
  busy?: boolean;
  /** Why the last save failed. */
  error?: string;
  disabledReason?: string;
}

interface SaveActionsProps extends SaveState {
  caption?: string;
  onSave: () => void;
  onRemove?: () => void;
}

/** The buttons of a sheet that edits one profile value. */
export function SaveActions({
  busy = false,
  onSave,
  onRemove,
  ...groupProps
}: SaveActionsProps): ReactElement {
  const { t } = useTranslation(['common', 'profile']);
  const isDisabled = groupProps.disabledReason !== undefined;

  return (
    <ActionGroup direction="row" {...groupProps}>
      {onRemove && (
        <Button
          variant="secondary"
          label={t('profile:attributes.remove')}
          onPress={onRemove}
          disabled={isDisabled || busy}
        />
      )}
      <Button
        label={t('actions.save')}
        onPress={onSave}
        busy={busy}
        disabled={isDisabled}
        style={styles.save}
      />
    </ActionGroup>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
