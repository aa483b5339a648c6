import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { REWARD_PRESETS_CENTS, type FilterDraft } from '@/hooks/explore/useFilterDraft';
import { formatCentsShort } from '@/utils/formatNumber';

import { PillChoice } from './PillChoice';

interface MinRewardChoiceProps {
  draft: FilterDraft;
}

export function MinRewardChoice({ draft }: MinRewardChoiceProps): ReactElement {
  const { t } = useTranslation('explore');
  return (
    <>
      <PillChoice<number | null | 'other'>
        label={t('filters.minReward')}
        options={[
          { value: null, label: t('filters.any') },
          ...REWARD_PRESETS_CENTS.map((value) => ({ value, label: formatCentsShort(value) })),
          { value: 'other', label: t('filters.other') },
        ]}
        value={draft.rewardText === null ? draft.filters.minRewardCents : 'other'}
        onChange={(value) => {
          if (value === 'other') draft.setRewardText(draft.rewardText ?? '');
          else draft.selectRewardPreset(value);
        }}
      />
      {draft.rewardText !== null && (
        <TextField
          hideLabel
          label={t('filters.customReward')}
          prefix="$"
          inputMode="decimal"
          autoFocus={draft.rewardText === ''}
          value={draft.rewardText}
          error={draft.rewardError}
          onChangeText={draft.setRewardText}
        />
      )}
    </>
  );
}
