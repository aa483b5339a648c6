import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './exportPreview';

type RestoreRequests = () => Promise<void>;

/** Leaves the requests unanswered, which shows a loading state. */
export function stallRequests(page: Page, apiPath: string): Promise<RestoreRequests> {
  return interceptRequests(page, apiPath, () => Promise.resolve());
}

export function failRequests(page: Page, apiPath: string): Promise<RestoreRequests> {
  return interceptRequests(page, apiPath, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'INTERNAL_ERROR', message: 'Something went wrong on our side. Try again.' },
    }),
  );
}

/** Ends the requests as the app's 15-second timeout would, without the wait. */
export function timeOutRequests(page: Page, apiPath: string): Promise<RestoreRequests> {
  return interceptRequests(page, apiPath, (route) => route.abort('timedout'));
}

/** Lets the server act on the requests, then drops its responses. */
export function dropResponses(page: Page, apiPath: string): Promise<RestoreRequests> {
  return interceptRequests(page, apiPath, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** Cuts the network. As on a phone, the app's own files still load, so `page.reload()` is a cold start. */
export async function goOffline(page: Page): Promise<RestoreRequests> {
  const previewPattern = `${new URL(page.url()).origin}/**`;
  await page.route(previewPattern, (route) => {
    const request = route.request();
    const file = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, decodeURIComponent(file)) });
  });
  // Chromium treats a page from a fulfilled route as public, and would keep it from calling the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);

  return async () => {
    await page.context().setOffline(false);
    await page.unroute(previewPattern);
  };
}

/** `apiPath` is a whole path without its query, in which `*` stands for one segment. */
async function interceptRequests(
  page: Page,
  apiPath: string,
  handleRequest: (route: Route) => Promise<void>,
): Promise<RestoreRequests> {
  const pathPattern = new RegExp(`^${apiPath.replaceAll('*', '[^/]+')}$`);
  const matchesUrl = (url: URL): boolean => pathPattern.test(url.pathname);
  // A deep link can have the same path as an API route.
  await page.route(matchesUrl, (route) =>
    route.request().isNavigationRequest() ? route.fallback() : handleRequest(route),
  );
  return () => page.unroute(matchesUrl);
}
