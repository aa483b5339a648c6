import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import type { ReportInput, ReportReasonInput } from '@/services/api/generated/types.gen';
import { zReportInput, zReportReasonInput } from '@/services/api/generated/zod.gen';
import { countCodePoints } from '@/utils/countCodePoints';

const MAX_DETAILS_LENGTH = zReportInput.shape.details.unwrap().unwrap().maxLength ?? Infinity;

export function ReportProjectSheet({
  visible,
  busy,
  error,
  disabledReason,
  onConfirm,
  onClose,
}: ConfirmationProps<ReportInput>): ReactElement {
  const { t } = useTranslation('project');
  const [reason, setReason] = useState<ReportReasonInput>();
  const [details, setDetails] = useState('');
  const detailsError =
    countCodePoints(details) > MAX_DETAILS_LENGTH
      ? t('report.detailsTooLong', { maxLength: MAX_DETAILS_LENGTH })
      : undefined;
  const sendDisabledReason =
    disabledReason ?? (reason === undefined ? t('report.reasonRequired') : undefined);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('report.title')}
      footer={
        <ActionGroup disabledReason={sendDisabledReason} error={error}>
          <Button
            label={t('report.send')}
            busy={busy}
            disabled={sendDisabledReason !== undefined || detailsError !== undefined}
            onPress={() => {
              if (reason) onConfirm({ reason, details });
            }}
          />
        </ActionGroup>
      }
    >
      <AppText tone="muted">{t('report.message')}</AppText>
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        {zReportReasonInput.options.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            variant="plain"
            label={t(`report.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        multiline
        label={t('report.details')}
        value={details}
        onChangeText={setDetails}
        characterLimit={MAX_DETAILS_LENGTH}
        error={detailsError}
      />
    </Sheet>
  );
}
