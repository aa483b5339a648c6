import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { HttpPaymentGateway } from '../../src/integrations/payments/HttpPaymentGateway.ts';
import { UnknownPaymentOutcomeError } from '../../src/integrations/payments/PaymentGateway.ts';
import { startLoopbackServer } from './startLoopbackServer.ts';

const transferRequest = { accountId: 'acct_1', amountCents: 200, idempotencyKey: 'key-1' };
const chargeRequest = {
  providerId: 'provider-1',
  amountCents: 2100,
  returnUrl: 'https://api.tuppence.test/return',
  idempotencyKey: 'key-1',
};

async function createGatewayWithReply(status: number, body: string) {
  const baseUrl = await startLoopbackServer((_request, response) => response.writeHead(status).end(body));
  return new HttpPaymentGateway({ baseUrl, apiKey: 'api-key' });
}

test('sends the API key and the idempotency key as headers, and the rest as JSON', async () => {
  const requests: object[] = [];
  const baseUrl = await startLoopbackServer(async (request, response) => {
    const { authorization, 'idempotency-key': idempotencyKey } = request.headers;
    requests.push({ path: request.url, authorization, idempotencyKey, body: await json(request) });
    response.end('{"reference":"tr_1","status":"paid"}');
  });

  await new HttpPaymentGateway({ baseUrl, apiKey: 'api-key' }).transfer(transferRequest);

  expect(requests).toEqual([
    {
      path: '/transfers',
      authorization: 'Bearer api-key',
      idempotencyKey: 'key-1',
      body: { accountId: 'acct_1', amountCents: 200 },
    },
  ]);
});

test('returns a definite failure as an outcome', async () => {
  const gateway = await createGatewayWithReply(200, '{"reference":"tr_1","status":"failed"}');

  expect(await gateway.transfer(transferRequest)).toEqual({ reference: 'tr_1', status: 'failed' });
});

test.each([
  [500, '', 'status=500'],
  [402, '{"reference":"tr_1","status":"failed"}', 'status=402'],
  [200, '<html>', 'reply is not JSON'],
  [200, '{"reference":"tr_1","status":"processing"}', 'invalidFields=status'],
  [200, '{"status":"paid"}', 'invalidFields=reference'],
])('treats status %i with body %j as an unknown outcome', async (status, body, expectedCause) => {
  const gateway = await createGatewayWithReply(status, body);

  await expect(gateway.transfer(transferRequest)).rejects.toMatchObject({
    name: 'UnknownPaymentOutcomeError',
    message: `Unknown payment outcome: path=/transfers, idempotencyKey=key-1, ${expectedCause}`,
  });
});

test.each([undefined, 'javascript:alert(1)'])(
  'refuses an open charge whose actionUrl is %s',
  async (actionUrl) => {
    const reply = JSON.stringify({ reference: 'ch_1', status: 'actionRequired', actionUrl });
    const gateway = await createGatewayWithReply(200, reply);

    await expect(gateway.charge(chargeRequest)).rejects.toThrow('invalidFields=actionUrl');
  },
);

test('treats a timeout as an unknown outcome', async () => {
  const baseUrl = await startLoopbackServer(() => undefined);
  const gateway = new HttpPaymentGateway({ baseUrl, apiKey: 'api-key', timeoutMs: 20 });

  await expect(gateway.transfer(transferRequest)).rejects.toThrow(UnknownPaymentOutcomeError);
});

test('treats a dropped connection as an unknown outcome', async () => {
  const baseUrl = await startLoopbackServer((request) => request.socket.destroy());
  const gateway = new HttpPaymentGateway({ baseUrl, apiKey: 'api-key' });

  await expect(gateway.transfer(transferRequest)).rejects.toThrow(UnknownPaymentOutcomeError);
});
