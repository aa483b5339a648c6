import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { FaultInjector } from './faults.ts';

const DELIVERY_TIMEOUT_MS = 5000;
const REPEATED_DELIVERY_COUNT = 3;

export type WebhookEvent =
  | { type: 'charge.succeeded' | 'charge.declined'; data: { reference: string } }
  | { type: 'payout_account.activated'; data: { accountId: string } };

export interface WebhookTarget {
  url: string;
  secret: string;
}

export class WebhookSender {
  constructor(
    private readonly target: WebhookTarget,
    private readonly faults: FaultInjector,
  ) {}

  /** Never rejects. A failed delivery is not retried, because the server polls for lost webhooks. */
  async sendEvent(event: WebhookEvent): Promise<void> {
    if (this.faults.shouldInject('dropWebhook')) return;

    const messageId = `msg_${randomUUID()}`;
    const deliveryCount = this.faults.shouldInject('repeatWebhook') ? REPEATED_DELIVERY_COUNT : 1;
    await Promise.allSettled(
      Array.from({ length: deliveryCount }, () => this.deliverMessage(messageId, JSON.stringify(event))),
    );
  }

  private async deliverMessage(messageId: string, body: string): Promise<void> {
    const timestamp = new Date();
    const response = await fetch(this.target.url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
        'webhook-signature': new Webhook(this.target.secret).sign(messageId, timestamp, body),
      },
      body,
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.body?.cancel();
  }
}
