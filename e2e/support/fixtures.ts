import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { Mailbox } from './Mailbox';
import { MarketplaceApi, type TestUser } from './MarketplaceApi';
import { openApp, type OpenAppOptions } from './openApp';
import { PaymentControls } from './PaymentControls';
import { type Environment, startEnvironment } from './startEnvironment';

// Chromium logs this for every refusal and for every request made offline.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;
const SERVER_STARTUP_TIMEOUT_MS = 60_000;

interface TestFixtures {
  api: MarketplaceApi;
  mailbox: Mailbox;
  payments: PaymentControls;
  /** Opens a new installation of the app in `page`. `page.reload()` then restarts it. */
  openApp: (user: TestUser | null, options?: OpenAppOptions) => Promise<void>;
  /** The same on another phone, which shares no storage or network state with `page`. */
  openAppOnOtherPhone: (user: TestUser | null, options?: OpenAppOptions) => Promise<Page>;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text()))
      errors.push(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, { environment: Environment }>({
  environment: [
    // Playwright reads a fixture's dependencies from this pattern, even when there are none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const { environment, stop } = await startEnvironment('empty');
      await provide(environment);
      await stop();
    },
    { scope: 'worker', timeout: SERVER_STARTUP_TIMEOUT_MS },
  ],

  baseURL: ({ environment }, provide) => provide(environment.previewUrl),

  context: async ({ context }, provide) => {
    const errors: string[] = [];
    collectErrors(context, errors);
    await provide(context);
    expect(errors, 'console and page errors').toEqual([]);
  },

  mailbox: ({ environment }, provide) => provide(new Mailbox(environment.mailboxUrl)),

  payments: async ({ environment }, provide) => {
    const payments = new PaymentControls(environment.paymentServiceUrl);
    await provide(payments);
    await payments.setFaults({});
  },

  api: ({ environment, mailbox, payments }, provide) =>
    provide(new MarketplaceApi(environment.apiUrl, mailbox, payments)),

  openApp: ({ environment, page }, provide) =>
    provide((user, options) => openApp(page, environment.apiUrl, user, options)),

  openAppOnOtherPhone: async ({ environment, browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await openApp(page, environment.apiUrl, user, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console and page errors on the other phone').toEqual([]);
  },
});

export { expect };
