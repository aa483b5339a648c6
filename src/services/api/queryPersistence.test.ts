import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createPersistOptions } from './queryPersistence';

function saveCache(queryClient, userId, isSignedIn = true) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(userId, () => isSignedIn) });
}

async function restoreCache(userId) {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(userId, () => true) });
  return queryClient;
}

function createClientWithProjects() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['projects'], ['Coffee']);
  return queryClient;
}

test('restores the data of a query whose refetch failed, without the error', async () => {
  const queryClient = createClientWithProjects();
  await queryClient.prefetchQuery({
    queryKey: ['projects'],
    queryFn: () => Promise.reject({ token: 'secret' }),
  });
  await saveCache(queryClient, 'maya');

  const restoredState = (await restoreCache('maya')).getQueryState(['projects']);

  expect(restoredState).toMatchObject({ data: ['Coffee'], error: null, fetchFailureReason: null });
});

test('restores nothing for another account', async () => {
  await saveCache(createClientWithProjects(), 'maya');

  expect((await restoreCache('jonas')).getQueryData(['projects'])).toBeUndefined();
});

test('stores nothing after sign-out', async () => {
  await saveCache(createClientWithProjects(), 'maya', false);

  expect((await restoreCache('maya')).getQueryData(['projects'])).toBeUndefined();
});

test('drops the oldest queries that exceed the size limit', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['older'], 'a'.repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'b'.repeat(400_000), { updatedAt: 2 });
  await saveCache(queryClient, 'maya');

  const restoredQueries = (await restoreCache('maya')).getQueryCache().getAll();

  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([['newer']]);
});

test('stores the first two pages of a paged query', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['projects'], { pages: ['a', 'b', 'c'], pageParams: [{}, 'after-a', 'after-b'] });
  await saveCache(queryClient, 'maya');

  expect((await restoreCache('maya')).getQueryData(['projects'])).toEqual({
    pages: ['a', 'b'],
    pageParams: [{}, 'after-a'],
  });
});
