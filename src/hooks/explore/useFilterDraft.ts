import { useState } from 'react';

import { i18n } from '@/i18n/i18n';
import { zSearchProjectsQuery } from '@/services/api/generated/zod.gen';
import { formatCentsInput, formatCentsShort } from '@/utils/formatNumber';
import { getAmountErrorMessage, parseCents } from '@/utils/parseCents';
import { DEFAULT_FILTERS, type ProjectFilters } from '@/utils/projectFilters';

export interface FilterDraft {
  isOpen: boolean;
  filters: ProjectFilters;
  /** The typed minimum reward, or null while a preset is selected. */
  rewardText: string | null;
  rewardError: string | undefined;
  openSheet: () => void;
  closeSheet: () => void;
  resetFilters: () => void;
  updateFilters: (changes: Partial<ProjectFilters>) => void;
  selectRewardPreset: (cents: number | null) => void;
  setRewardText: (text: string) => void;
}

export const REWARD_PRESETS_CENTS = [100, 200, 500, 1000];

const MAX_REWARD_CENTS = zSearchProjectsQuery.shape.minReward.unwrap().maxValue ?? Infinity;

function parseMinReward(text: string): { cents: number | null; error?: string } {
  const amount = parseCents(text);
  if (!amount.ok) {
    const error = amount.reason === 'empty' ? undefined : getAmountErrorMessage(amount.reason);
    return { cents: null, error };
  }
  if (amount.cents > MAX_REWARD_CENTS) {
    const maxAmount = formatCentsShort(MAX_REWARD_CENTS);
    return { cents: null, error: i18n.t('explore:filters.rewardTooHigh', { amount: maxAmount }) };
  }
  return { cents: amount.cents > 0 ? amount.cents : null };
}

/** The choices in the filter sheet, which do not change the list until they are applied. */
export function useFilterDraft(appliedFilters: ProjectFilters): FilterDraft {
  const [isOpen, setIsOpen] = useState(false);
  const [filters, setFilters] = useState(appliedFilters);
  const [rewardText, setRewardText] = useState<string | null>(null);
  const typedReward = rewardText === null ? undefined : parseMinReward(rewardText);

  function loadFilters(source: ProjectFilters): void {
    const cents = source.minRewardCents;
    const isPreset = cents === null || REWARD_PRESETS_CENTS.includes(cents);
    setFilters(source);
    setRewardText(isPreset ? null : formatCentsInput(cents));
  }

  return {
    isOpen,
    filters: typedReward ? { ...filters, minRewardCents: typedReward.cents } : filters,
    rewardText,
    rewardError: typedReward?.error,
    openSheet: () => {
      loadFilters(appliedFilters);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    resetFilters: () => loadFilters(DEFAULT_FILTERS),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    selectRewardPreset: (minRewardCents) => loadFilters({ ...filters, minRewardCents }),
    setRewardText,
  };
}
