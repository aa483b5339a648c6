import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateFeeCents,
  calculateFundingQuote,
  calculateRefundableCents,
} from '../../src/domain/money.ts';

const SEED = 20270111;
const rewardCents = fc.integer({ min: 50, max: 50_000 });

test.each([
  { rewardCents: 200, slots: 10, feeCents: 10, totalCents: 2100 },
  { rewardCents: 115, slots: 10, feeCents: 6, totalCents: 1210 },
  { rewardCents: 50, slots: 1000, feeCents: 3, totalCents: 53_000 },
  { rewardCents: 50_000, slots: 1000, feeCents: 2500, totalCents: 52_500_000 },
])('quotes $totalCents cents for $slots slots at $rewardCents cents', (expected) => {
  expect(calculateFundingQuote(expected.rewardCents, expected.slots)).toMatchObject(expected);
});

test('rounds every fee to the nearest cent, and a half cent up', () => {
  fc.assert(
    fc.property(rewardCents, (reward) => {
      const errorInTwentiethsOfCent = calculateFeeCents(reward) * 20 - reward;
      expect(errorInTwentiethsOfCent).toBeGreaterThan(-10);
      expect(errorInTwentiethsOfCent).toBeLessThanOrEqual(10);
    }),
    { seed: SEED },
  );
});

test('refunds every slot that is neither approved nor pending', () => {
  const count = fc.nat(250);
  fc.assert(
    fc.property(rewardCents, count, count, count, (reward, freeCount, payableCount, rejectedCount) => {
      const slotsFilled = payableCount + rejectedCount;
      const quote = calculateFundingQuote(reward, freeCount + slotsFilled);

      const refundableCents = calculateRefundableCents({ ...quote, slotsFilled, rejectedCount });

      expect(refundableCents + payableCount * (reward + quote.feeCents)).toBe(quote.totalCents);
    }),
    { seed: SEED },
  );
});
