const FEE_PERCENT = 5;
const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export interface FundingQuote {
  rewardCents: number;
  slots: number;
  feeCents: number;
  rewardTotalCents: number;
  feeTotalCents: number;
  totalCents: number;
}

export interface SlotUsage {
  rewardCents: number;
  feeCents: number;
  slots: number;
  slotsFilled: number;
  rejectedCount: number;
}

/** The fee for one slot, rounded half up. */
export function calculateFeeCents(rewardCents: number): number {
  return Math.floor((rewardCents * FEE_PERCENT + 50) / 100);
}

export function calculateFundingQuote(rewardCents: number, slots: number): FundingQuote {
  const feeCents = calculateFeeCents(rewardCents);
  return {
    rewardCents,
    slots,
    feeCents,
    rewardTotalCents: rewardCents * slots,
    feeTotalCents: feeCents * slots,
    totalCents: (rewardCents + feeCents) * slots,
  };
}

/** All that a closed project owes its provider so far: the slots that can no longer be approved. */
export function calculateRefundableCents(usage: SlotUsage): number {
  const unpayableSlotCount = usage.slots - usage.slotsFilled + usage.rejectedCount;
  return unpayableSlotCount * (usage.rewardCents + usage.feeCents);
}

export function formatCents(cents: number): string {
  return DOLLAR_FORMAT.format(cents / 100);
}
