import type { Page } from '@playwright/test';

import { getCurrentUser } from '@/services/api/generated/sdk.gen';
import type { Role } from '@/services/api/generated/types.gen';

import type { TestUser } from './MarketplaceApi';

// Any static file of the export gives access to the origin's storage without starting the app.
const STATIC_FILE_PATH = '/metadata.json';

export interface OpenAppOptions {
  /** A deep link's path, such as `/earnings` or `/projects/ID`. */
  path?: string;
  role?: Role;
}

/** Opens a new installation of the app, signed in as `user`, or signed out for null. */
export async function openApp(
  page: Page,
  apiUrl: string,
  user: TestUser | null,
  { path = '/', role }: OpenAppOptions = {},
): Promise<void> {
  const storage: Record<string, string> = { 'preview.apiUrl': apiUrl };
  if (user) {
    const { data: profile } = await getCurrentUser({ client: user.client });
    storage['preview.token'] = user.token;
    storage['tuppence.session'] = JSON.stringify({ state: { user: profile }, version: 1 });
  }
  if (role) storage['tuppence.preferences'] = JSON.stringify({ state: { activeRole: role }, version: 1 });

  await page.goto(STATIC_FILE_PATH);
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(storage));
  await page.goto(path);
}
