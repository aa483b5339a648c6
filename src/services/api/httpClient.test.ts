import { AxiosError } from 'axios';

import { getErrorKind } from './apiErrors';
import { getCurrentUser } from './generated/sdk.gen';
import { configureHttpClient } from './httpClient';

function createResponseError(config, status, data) {
  return new AxiosError('Request failed', undefined, config, undefined, { status, data, config });
}

async function sendRequest(adapter, getToken = () => 'token-1') {
  const onUnauthorized = jest.fn();
  configureHttpClient({ apiUrl: 'http://api.tuppence.test/', adapter, getToken, onUnauthorized });
  const error = await getCurrentUser({ throwOnError: true }).then(
    () => undefined,
    (failure) => failure,
  );
  return { error, onUnauthorized };
}

async function captureRequest() {
  const adapter = jest.fn(async (config) => ({ status: 200, data: {}, config }));
  await sendRequest(adapter);
  return adapter.mock.calls[0][0];
}

test('sends the bearer token', async () => {
  expect((await captureRequest()).headers.Authorization).toBe('Bearer token-1');
});

test('times out after 15 seconds', async () => {
  expect((await captureRequest()).timeout).toBe(15_000);
});

test('accepts an API URL with a trailing slash', async () => {
  expect((await captureRequest()).url).toBe('http://api.tuppence.test/me');
});

test('reports a 401', async () => {
  const { onUnauthorized } = await sendRequest((config) => Promise.reject(createResponseError(config, 401)));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that was since replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');

  const { onUnauthorized } = await sendRequest(
    (config) => Promise.reject(createResponseError(config, 401)),
    getToken,
  );

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('keeps the session after a network error', async () => {
  const { onUnauthorized } = await sendRequest((config) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  );

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['a 409 with a code', 'refusal', createResponseError({}, 409, { code: 'FULL', message: 'Full.' })],
  ['a 404 page from a proxy', 'unexpected', createResponseError({}, 404, '<html></html>')],
  ['a 500', 'unexpected', createResponseError({}, 500, { code: 'INTERNAL_ERROR', message: 'Failed.' })],
  ['an aborted request', 'timeout', new AxiosError('timeout', AxiosError.ECONNABORTED)],
  ['a network error', 'unreachable', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
])('classifies %s as %s', (_description, expectedKind, error) => {
  expect(getErrorKind(error)).toBe(expectedKind);
});
