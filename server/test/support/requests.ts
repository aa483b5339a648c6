import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { app, environment, logLines } from './testServer.ts';

/** `route` is a method and a path, such as `GET /me`. `user` is null for a signed-out caller. */
export async function sendRequest(user, route, payload) {
  const [method, url] = route.split(' ');
  const headers = user ? { authorization: `Bearer ${user.token}` } : {};
  const response = await app.inject({ method, url, headers, payload });
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.body,
  };
}

/** Returns the body, and throws when the server refuses. */
export async function callApi(user, route, payload) {
  const { status, body } = await sendRequest(user, route, payload);
  if (status === 500) throw new Error(logLines.findLast((line) => line.includes('Request failed')));
  if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Follows `nextCursor` to the end. */
export async function listAllItems(user, path) {
  const separator = path.includes('?') ? '&' : '?';
  let page = await callApi(user, `GET ${path}`);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await callApi(user, `GET ${path}${separator}cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}

export function sendWebhook(
  event,
  { secret = environment.PAYMENT_WEBHOOK_SECRET, sentAt = new Date() } = {},
) {
  const payload = JSON.stringify(event);
  const id = randomUUID();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, payload),
  };
  return app.inject({ method: 'POST', url: '/webhooks/payments', headers, payload });
}
