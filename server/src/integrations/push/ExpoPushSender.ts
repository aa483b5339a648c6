import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { PushMessage, PushResult, PushSender, PushTicket } from './PushSender.ts';

const MAX_MESSAGES_PER_SECOND = 600;

export class ExpoPushSender implements PushSender {
  private readonly expo: Expo;
  private nextSendTime = 0;

  constructor({ accessToken }: { accessToken: string }) {
    this.expo = new Expo({ accessToken });
  }

  async sendMessages(messages: PushMessage[]): Promise<PushResult> {
    const result: PushResult = { tickets: [], unregisteredTokens: [] };

    for (let offset = 0; offset < messages.length; offset += Expo.pushNotificationChunkSizeLimit) {
      const chunk = messages.slice(offset, offset + Expo.pushNotificationChunkSizeLimit);
      await this.waitForRateLimit(chunk.length);
      // Expo returns one ticket for each message, in order. A 200 reply can hold failed tickets.
      const tickets = await this.expo.sendPushNotificationsAsync(chunk.map(createExpoMessage));
      for (const [index, { token }] of chunk.entries()) {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') result.tickets.push({ ticketId: ticket.id, token });
        if (isDeviceUnregistered(ticket)) result.unregisteredTokens.push(token);
      }
    }
    return result;
  }

  async findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]> {
    const receipts: Record<string, ExpoPushReceipt> = {};
    for (const ticketIds of this.expo.chunkPushNotificationReceiptIds(
      tickets.map(({ ticketId }) => ticketId),
    )) {
      Object.assign(receipts, await this.expo.getPushNotificationReceiptsAsync(ticketIds));
    }
    return tickets
      .filter(({ ticketId }) => isDeviceUnregistered(receipts[ticketId]))
      .map(({ token }) => token);
  }

  /** Paces this process only. When several instances exceed the limit together, the SDK retries the 429. */
  private async waitForRateLimit(messageCount: number): Promise<void> {
    const now = performance.now();
    const sendTime = Math.max(now, this.nextSendTime);
    this.nextSendTime = sendTime + (messageCount * 1000) / MAX_MESSAGES_PER_SECOND;
    if (sendTime > now) await sleep(sendTime - now);
  }
}

function createExpoMessage({ token, title, body, data }: PushMessage): ExpoPushMessage {
  return { to: token, title, body, data, sound: 'default', channelId: 'default' };
}

function isDeviceUnregistered(outcome: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return outcome?.status === 'error' && outcome.details?.error === 'DeviceNotRegistered';
}
