import { expect, type Page } from '@playwright/test';

import type { Mailbox } from './Mailbox';

/** Goes from Welcome to the first signed-in screen. */
export async function signInThroughScreens(page: Page, mailbox: Mailbox, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  // The code screen opens after the email is sent, so an earlier code is never read.
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await mailbox.waitForSignInCode(email));
  await expect(codeField).toBeHidden();
}
