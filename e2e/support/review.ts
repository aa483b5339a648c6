import type { Page } from '@playwright/test';

import { getButton, pressButton } from './buttons';

export async function openOldestSubmission(page: Page): Promise<void> {
  await getButton(page, /^Participant /)
    .first()
    .click();
}

export async function confirmApproval(page: Page): Promise<void> {
  await pressButton(page.getByRole('dialog'), 'Approve');
}

/** Approves the submission on screen, whose reward must be $2.00. */
export async function approveOpenSubmission(page: Page): Promise<void> {
  await pressButton(page, 'Approve and pay $2.00');
  await confirmApproval(page);
}
