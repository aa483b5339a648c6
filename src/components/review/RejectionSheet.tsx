import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import { zRejectionInput } from '@/services/api/generated/zod.gen';
import { formatCents } from '@/utils/formatNumber';
import { playErrorHaptic } from '@/utils/haptics';

const COMMON_REASONS = ['tooFast', 'offTopic', 'attentionCheck', 'inconsistent'] as const;
const reasonSchema = zRejectionInput.shape.reason;
const rejectionSchema = z.object({ reason: z.string().trim().pipe(reasonSchema) });

interface RejectionSheetProps extends ConfirmationProps<string> {
  rewardCents: number;
}

/** The form outlives the sheet, so a reason is kept while the provider rereads the answers. */
export function RejectionSheet({
  visible,
  rewardCents,
  busy,
  disabledReason,
  error,
  onClose,
  onConfirm,
}: RejectionSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const maxLength = reasonSchema.maxLength ?? undefined;
  const submitReason = handleSubmit(({ reason }) => onConfirm(reason), playErrorHaptic);
  const reasonError =
    fieldState.error?.type === 'too_big'
      ? t('rejection.reasonTooLong', { maxLength })
      : t('rejection.reasonMissing');

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('rejection.title')}
      footer={
        <ActionGroup disabledReason={disabledReason} error={error}>
          <Button
            variant="danger"
            label={t('rejection.confirm')}
            busy={busy}
            disabled={disabledReason !== undefined}
            onPress={() => void submitReason()}
          />
        </ActionGroup>
      }
    >
      <TextField
        multiline
        label={t('rejection.reasonLabel')}
        hint={t('rejection.reasonHint')}
        error={fieldState.invalid ? reasonError : undefined}
        characterLimit={maxLength}
        value={field.value}
        onChangeText={field.onChange}
      />
      <PillRow>
        {COMMON_REASONS.map((name) => {
          const sentence = t(`rejection.commonReasons.${name}.text`);
          return (
            <FilterPill
              key={name}
              role="checkbox"
              label={t(`rejection.commonReasons.${name}.label`)}
              selected={field.value.includes(sentence)}
              onPress={() => field.onChange(toggleSentence(field.value, sentence))}
            />
          );
        })}
      </PillRow>
      <AppText variant="secondary" tone="muted">
        {t('rejection.consequence', { amount: formatCents(rewardCents) })}
      </AppText>
    </Sheet>
  );
}

/** Appends or removes `sentence`, and keeps whatever else was typed. */
function toggleSentence(text: string, sentence: string): string {
  const parts = text.includes(sentence) ? text.split(sentence) : [text, sentence];
  return parts
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .join(' ');
}
