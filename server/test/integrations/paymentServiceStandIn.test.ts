import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPaymentService } from '../../dev/payment-service/startPaymentService.ts';
import { submitPageForm } from '../../dev/payment-service/submitPageForm.ts';
import { HttpPaymentGateway } from '../../src/integrations/payments/HttpPaymentGateway.ts';
import { startLoopbackServer } from './startLoopbackServer.ts';

const secret = Buffer.alloc(32, 'secret').toString('base64');
const returnUrl = 'https://api.tuppence.test/return';
const chargeRequest = { providerId: 'provider-1', amountCents: 2100, returnUrl, idempotencyKey: 'charge-1' };

async function startStandIn(dataDirectory?: string) {
  const verifiedEvents: unknown[] = [];
  const url = await startLoopbackServer(async (request, response) => {
    verifiedEvents.push(
      new Webhook(secret).verify(await text(request), request.headers as Record<string, string>),
    );
    response.end();
  });
  const service = await startPaymentService({ apiKey: 'api-key', webhook: { url, secret }, dataDirectory });
  onTestFinished(() => service.close());
  const gateway = new HttpPaymentGateway({ baseUrl: service.url, apiKey: 'api-key' });
  return { service, gateway, verifiedEvents };
}

async function completeCheckout(gateway: HttpPaymentGateway, outcome: 'succeeded' | 'declined') {
  const { reference, actionUrl } = await gateway.charge(chargeRequest);
  await submitPageForm(String(actionUrl), outcome);
  return reference;
}

async function createActiveAccount(gateway: HttpPaymentGateway) {
  const account = await gateway.createPayoutOnboarding({
    userId: 'user-1',
    returnUrl,
    idempotencyKey: 'user-1',
  });
  await submitPageForm(account.onboardingUrl, 'active');
  return account.accountId;
}

test.each(['succeeded', 'declined'] as const)(
  'sends a signed webhook when a checkout has %s',
  async (outcome) => {
    const { gateway, verifiedEvents } = await startStandIn();

    const reference = await completeCheckout(gateway, outcome);

    expect(verifiedEvents).toEqual([{ type: `charge.${outcome}`, data: { reference } }]);
  },
);

test('answers a repeated key with the current outcome of the first call', async () => {
  const { gateway } = await startStandIn();
  const reference = await completeCheckout(gateway, 'declined');

  expect(await gateway.charge(chargeRequest)).toEqual({ reference, status: 'declined' });
});

test("charges a provider's saved card without a second checkout", async () => {
  const { gateway } = await startStandIn();
  await completeCheckout(gateway, 'succeeded');

  const charge = await gateway.charge({ ...chargeRequest, idempotencyKey: 'charge-2' });

  expect(charge.status).toBe('succeeded');
});

test('declines a checkout that was abandoned for 24 hours', async () => {
  const { gateway } = await startStandIn();
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime('2027-03-01T12:00:00Z');
  await gateway.charge(chargeRequest);

  vi.setSystemTime('2027-03-02T12:00:00Z');

  expect((await gateway.charge(chargeRequest)).status).toBe('declined');
});

test('fails a refund that exceeds the rest of the charge', async () => {
  const { gateway } = await startStandIn();
  const chargeReference = await completeCheckout(gateway, 'succeeded');
  await gateway.refund({ chargeReference, amountCents: 2000, idempotencyKey: 'refund-1' });

  const refund = await gateway.refund({ chargeReference, amountCents: 101, idempotencyKey: 'refund-2' });

  expect(refund.status).toBe('failed');
});

test('pays once when a transfer times out after acting and is repeated', async () => {
  const { service, gateway } = await startStandIn();
  const request = {
    accountId: await createActiveAccount(gateway),
    amountCents: 200,
    idempotencyKey: 'transfer-1',
  };
  const shortTimeoutGateway = new HttpPaymentGateway({
    baseUrl: service.url,
    apiKey: 'api-key',
    timeoutMs: 100,
  });
  service.faults.setRates({ timeOutAfterActing: 1 });
  await expect(shortTimeoutGateway.transfer(request)).rejects.toThrow('timeout');

  service.faults.setRates({});
  await gateway.transfer(request);

  expect(service.ledger.listRecords().transfers).toMatchObject([{ amountCents: 200, status: 'paid' }]);
});

test('keeps payout accounts across a restart', async () => {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'tuppence-payments-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const accountId = await createActiveAccount((await startStandIn(dataDirectory)).gateway);

  const { gateway } = await startStandIn(dataDirectory);
  const transfer = await gateway.transfer({ accountId, amountCents: 200, idempotencyKey: 'transfer-1' });

  expect(transfer.status).toBe('paid');
});

test('refuses a wrong API key', async () => {
  const { service } = await startStandIn();
  const gateway = new HttpPaymentGateway({ baseUrl: service.url, apiKey: 'wrong-key' });

  await expect(gateway.charge(chargeRequest)).rejects.toThrow('status=401');
});
