import type { CDPSession, Page } from '@playwright/test';

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const LARGE_PHONE: Phone = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: Phone = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export async function emulatePhone(page: Page, session: CDPSession, phone: Phone): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize(phone.viewport);
}
