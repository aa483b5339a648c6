import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { getListeningPort } from '../../dev/network.ts';

const unregisteredOutcome = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };
const rateLimitedOutcome = {
  status: 'error',
  message: 'Slow down',
  details: { error: 'MessageRateExceeded' },
};

/** Takes a request's body and its Authorization header, and returns the reply's body. */
const handleExpoRequest = vi.fn();

const expoServer = createServer(async (request, response) => {
  const body = await json(
    request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
  );
  response.end(JSON.stringify(handleExpoRequest(body, request.headers.authorization)));
}).listen(0, '127.0.0.1');
await once(expoServer, 'listening');

// The SDK reads EXPO_BASE_URL when it is imported.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${getListeningPort(expoServer)}`);
const { ExpoPushSender } = await import('../../src/integrations/push/ExpoPushSender.ts');
const sender = new ExpoPushSender({ accessToken: 'access-token' });

beforeEach(() => {
  handleExpoRequest.mockReset().mockImplementation((messages: object[]) => ({
    data: messages.map((_message, index) => ({ status: 'ok', id: `ticket-${index}` })),
  }));
});

afterAll(() => {
  expoServer.close();
});

function createMessage(token: string) {
  return { token, title: 'You were paid', body: '$2.00 is on its way.', data: { type: 'payoutPaid' } };
}

test('sends a message with the access token', async () => {
  await sender.sendMessages([createMessage('token-a')]);

  expect(handleExpoRequest).toHaveBeenCalledExactlyOnceWith(
    [
      {
        to: 'token-a',
        title: 'You were paid',
        body: '$2.00 is on its way.',
        data: { type: 'payoutPaid' },
        sound: 'default',
        channelId: 'default',
      },
    ],
    'Bearer access-token',
  );
});

test('sends at most 100 messages a request', async () => {
  await sender.sendMessages(Array.from({ length: 230 }, (_item, index) => createMessage(`token-${index}`)));

  expect(handleExpoRequest.mock.calls.map(([messages]) => messages.length)).toEqual([100, 100, 30]);
});

test('separates accepted tickets from unregistered tokens in a 200 reply', async () => {
  handleExpoRequest.mockReturnValue({
    data: [unregisteredOutcome, { status: 'ok', id: 'ticket-b' }, rateLimitedOutcome],
  });

  expect(await sender.sendMessages(['token-a', 'token-b', 'token-c'].map(createMessage))).toEqual({
    tickets: [{ ticketId: 'ticket-b', token: 'token-b' }],
    unregisteredTokens: ['token-a'],
  });
});

test('rejects when Expo refuses the whole request', async () => {
  handleExpoRequest.mockReturnValue({ errors: [{ code: 'UNAUTHORIZED', message: 'Invalid access token' }] });

  await expect(sender.sendMessages([createMessage('token-a')])).rejects.toThrow('Invalid access token');
});

test('finds only the tokens whose receipt says DeviceNotRegistered', async () => {
  handleExpoRequest.mockReturnValue({
    data: { a: { status: 'ok' }, b: unregisteredOutcome, c: rateLimitedOutcome },
  });
  const tickets = ['a', 'b', 'c', 'd'].map((ticketId) => ({ ticketId, token: `token-${ticketId}` }));

  expect(await sender.findUnregisteredTokens(tickets)).toEqual(['token-b']);
});
