import { findAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

function searchFor(page, text) {
  return page.getByRole('searchbox', { name: 'Search projects' }).fill(text);
}

function getRows(page, title) {
  return page.getByRole('button', { name: title });
}

/** Storage is written after a delay, and a reload before that would lose the write. */
function waitUntilStored(page, key, text) {
  return expect.poll(() => page.evaluate((name) => localStorage.getItem(name), key)).toContain(text);
}

test('search matches prefixes in any order, case and accent', async ({ page, api, openApp }) => {
  const provider = await api.createProvider();
  await api.publishProject(provider, { title: 'Crème brûlée tasting' });
  await api.publishProject(provider, { title: 'Lighthouse keeping' });
  await openApp(await api.createParticipant());
  await expect(getRows(page, 'Lighthouse keeping')).toBeVisible();

  await searchFor(page, 'BRUL creme');

  await expect(page.getByText('1 open project', { exact: true })).toBeVisible();
  await expect(getRows(page, 'Crème brûlée tasting')).toBeVisible();
});

test('search says when it corrected a typo', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), { title: 'Beekeeping on rooftops' });
  await openApp(await api.createParticipant());

  await searchFor(page, 'rooftpos');

  await expect(page.getByText('Showing results for “rooftops”.')).toBeVisible();
  await expect(getRows(page, 'Beekeeping on rooftops')).toBeVisible();
});

test('search takes punctuation and other scripts', async ({ page, api, openApp }) => {
  await openApp(await api.createParticipant());

  await searchFor(page, "睡眠 & | !(' \\ %");

  await expect(page.getByText('Try another word or fewer filters.')).toBeVisible();
});

test('a submitted search is offered again after a restart', async ({ page, api, openApp }) => {
  await openApp(await api.createParticipant());
  const searchField = page.getByRole('searchbox', { name: 'Search projects' });
  await searchField.fill('orchards');
  await searchField.press('Enter');
  await page.reload();

  await searchField.click();
  await page.getByRole('button', { name: 'orchards' }).click();

  await expect(searchField).toHaveValue('orchards');
});

test('filters and sort survive a restart', async ({ page, api, openApp }) => {
  const provider = await api.createProvider();
  await api.publishProject(provider, { title: 'Kayak diary', rewardCents: 900 });
  await api.publishProject(provider, { title: 'Kayak interview', rewardCents: 500 });
  await api.publishProject(provider, { title: 'Kayak poll', rewardCents: 100 });
  await api.publishProject(provider, {
    title: 'Kayak clubs in France',
    rewardCents: 700,
    conditions: [{ field: 'country', operator: 'in', value: ['FR'] }],
  });
  await openApp(await api.createParticipant());
  await searchFor(page, 'kayak');
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Eligible only' }).click();
  await page.getByRole('radio', { name: '$5', exact: true }).click();
  await page.getByRole('radio', { name: 'Highest reward' }).click();
  await page.getByRole('button', { name: 'Show 2 projects' }).click();

  await page.reload();

  await expect(getRows(page, 'Kayak')).toHaveText([/Kayak diary/, /Kayak interview/]);
});

test('scrolling loads the next page', async ({ page, api, openApp }) => {
  const provider = await api.createProvider();
  for (let number = 1; number <= 25; number += 1) {
    await api.publishProject(provider, { title: `Origami fold ${number}.` });
  }
  await openApp(await api.createParticipant());
  await searchFor(page, 'origami');
  await expect(page.getByText('25 open projects')).toBeVisible();
  await getRows(page, 'Origami fold 25.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getRows(page, 'Origami fold 1.')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('a cold start without a connection shows the saved projects', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), { title: 'Tunnel commutes' });
  await openApp(await api.createParticipant());
  await waitUntilStored(page, 'tuppence.queryCache', 'Tunnel commutes');
  await goOffline(page);

  await page.reload();

  await expect(page.getByText(/^Offline\. Showing projects from \d+:\d\d/)).toBeVisible();
  await expect(getRows(page, 'Tunnel commutes')).toBeVisible();
});

test('Explore has no serious accessibility finding', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), { title: 'Screen reader habits' });
  await openApp(await api.createParticipant());
  await expect(getRows(page, 'Screen reader habits')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('the filter sheet has no serious accessibility finding', async ({ page, api, openApp }) => {
  await api.publishProject(await api.createProvider(), { title: 'Large text habits' });
  await openApp(await api.createParticipant());
  await expect(getRows(page, 'Large text habits')).toBeVisible();

  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Eligible only' }).click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
