import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';

interface ConsentSheetProps {
  visible: boolean;
  providerName: string;
  consentText: string;
  busy: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function ConsentSheet({
  visible,
  providerName,
  consentText,
  busy,
  onAccept,
  onClose,
}: ConsentSheetProps): ReactElement {
  const { t } = useTranslation('project');
  const [isAgreed, setIsAgreed] = useState(false);
  const agreementReason = isAgreed ? undefined : t('consent.disabledReason');
  const disabledReason = useOfflineReason() ?? agreementReason;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('consent.title')}
      subtitle={providerName}
      footer={
        <ActionGroup disabledReason={disabledReason} caption={t('consent.caption')}>
          <Button
            label={t('consent.confirm')}
            busy={busy}
            disabled={disabledReason !== undefined}
            onPress={onAccept}
          />
        </ActionGroup>
      }
    >
      <AppText selectable>{consentText}</AppText>
      <OptionRow
        role="checkbox"
        label={t('consent.agree')}
        selected={isAgreed}
        onPress={() => setIsAgreed(!isAgreed)}
      />
    </Sheet>
  );
}
