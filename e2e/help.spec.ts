import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

async function expectVideoToPlay(page) {
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.5);
}

test('acceptance check 12: the Help video plays, and offers a retry with the network cut', async ({
  page,
  api,
  openApp,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(await api.createParticipant());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Help' }).click();
  await expectVideoToPlay(page);

  const goOnline = await goOffline(page);
  // The restart drops the video that the player has buffered.
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Help' }).click();
  await expect(page.getByText('The video didn’t load')).toBeVisible();

  await goOnline();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expectVideoToPlay(page);
});

test('with reduced motion, the video waits for Play', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(null);
  await page.getByRole('button', { name: 'See how it works' }).click();

  await page.getByRole('button', { name: 'Play video' }).click();

  await expectVideoToPlay(page);
});

test('Help opens from Welcome, with the support address', async ({ page, openApp }) => {
  await openApp(null);

  await page.getByRole('button', { name: 'See how it works' }).click();

  await expect(page.getByRole('button', { name: /^Email support.+@/ })).toBeVisible();
});
