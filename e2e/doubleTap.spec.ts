import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/sampleData';

test('a double tap sends one request', async ({ page, openApp }) => {
  await openApp(null);
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox').fill(createEmailAddress());
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/auth/code')) requestCount += 1;
  });

  // The second tap is already queued when the first is handled, as on a busy JavaScript thread.
  await page.getByRole('button', { name: 'Send code' }).evaluate((button: HTMLElement) => {
    setTimeout(() => button.click());
    setTimeout(() => button.click());
  });

  await expect(page.getByRole('button', { name: 'Send code' })).toBeHidden();
  expect(requestCount).toBe(1);
});
