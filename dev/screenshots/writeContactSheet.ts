import type { Page } from '@playwright/test';

/** Writes `images` side by side into `file`, so that a screen's variants can be compared at a glance. */
export async function writeContactSheet(sheetPage: Page, images: Buffer[], file: string): Promise<void> {
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await sheetPage.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:#8C8C98">${imageTags.join('')}</main>`,
  );
  await sheetPage.locator('main').screenshot({ path: file, scale: 'css' });
}
