import { getErrorKind, getRefusal } from '@/services/api/apiErrors';
import * as sdk from '@/services/api/generated/sdk.gen';
import { configureHttpClient } from '@/services/api/httpClient';

import { addSampleData } from './addSampleData';
import { FakeApi } from './FakeApi';

function connectAs(api, user) {
  const token = user && api.createSession(user);
  configureHttpClient({
    apiUrl: 'http://api.example',
    adapter: api.network.adapter,
    getToken: () => token,
    onUnauthorized: jest.fn(),
  });
}

function createSignedInApi() {
  const api = new FakeApi();
  const user = api.addUser();
  connectAs(api, user);
  return { api, user };
}

test('refuses a caller without a session', async () => {
  connectAs(new FakeApi(), undefined);

  const refusal = await sdk.getCurrentUser().catch(getRefusal);

  expect(refusal.code).toBe('UNAUTHORIZED');
});

test('refuses a body that breaks the generated schema, and names the field', async () => {
  createSignedInApi();

  const refusal = await sdk.updateProfile({ body: { displayName: '' } }).catch(getRefusal);

  expect(refusal).toMatchObject({ code: 'INVALID_INPUT', field: 'displayName' });
});

test('matches a literal path before a path with a parameter', async () => {
  const { api } = createSignedInApi();
  addSampleData(api);

  const { data } = await sdk.countProjects({ query: { q: 'weekly GROCERY', eligibleOnly: true } });

  expect(data).toEqual({ count: 1, isCapped: false });
});

test("closes a project at the end of the deadline's day in its time zone", async () => {
  const { api } = createSignedInApi();
  const { id } = api.addProject({ deadline: '2027-03-15', timeZone: 'America/Los_Angeles' });

  const { data } = await sdk.getProject({ path: { id } });

  expect(data.closesAt).toBe('2027-03-16T07:00:00.000Z');
});

test('fails only the next request with failNextRequest', async () => {
  const { api } = createSignedInApi();
  api.network.failNextRequest('getCurrentUser', 'timeout');

  expect(await sdk.getCurrentUser().catch(getErrorKind)).toBe('timeout');
  expect((await sdk.getCurrentUser()).status).toBe(200);
});

test('runs an operation whose response is dropped', async () => {
  const { api, user } = createSignedInApi();
  api.network.failRequests('updateProfile', 'droppedResponse');

  const errorKind = await sdk.updateProfile({ body: { country: 'FR' } }).catch(getErrorKind);

  expect([errorKind, user.country]).toEqual(['unreachable', 'FR']);
});

test('runs a held request after a later one', async () => {
  const { api, user } = createSignedInApi();
  const release = api.network.holdNextRequest('updateProfile');

  const heldRequest = sdk.updateProfile({ body: { country: 'FR' } });
  await sdk.updateProfile({ body: { country: 'DE' } });
  release();
  await heldRequest;

  expect(user.country).toBe('FR');
});
