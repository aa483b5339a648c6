import { expect, test } from 'vitest';
import { createParticipant, createUser } from '../support/fixtures.ts';
import { callApi, sendRequest } from '../support/requests.ts';

test('normalizes the case, spacing and repeats of what is entered', async () => {
  const user = await createUser({ displayName: ' Maya ', country: 'us', languages: ['EN', 'en', 'es'] });
  expect(user).toMatchObject({ displayName: 'Maya', country: 'US', languages: ['en', 'es'] });
});

test('keeps the attributes that an update leaves out', async () => {
  const user = await createParticipant({ birthYear: 1994 });
  expect(await callApi(user, 'PATCH /me', { country: 'FR' })).toMatchObject({
    birthYear: 1994,
    country: 'FR',
  });
});

test('clears an attribute that is set to null', async () => {
  const user = await createParticipant();
  expect((await callApi(user, 'PATCH /me', { gender: null })).gender).toBeNull();
});

test('ignores fields that a user may not set', async () => {
  expect((await createUser({ payoutStatus: 'active' })).payoutStatus).toBe('none');
});

test.each([2009, 1907])('accepts the birth year %i in 2027', async (birthYear) => {
  expect((await createUser({ birthYear })).birthYear).toBe(birthYear);
});

test.each([
  ['birthYear', { birthYear: 2010 }],
  ['birthYear', { birthYear: 1906 }],
  ['country', { country: 'USA' }],
  ['languages.0', { languages: ['english'] }],
  ['displayName', { displayName: '   ' }],
  ['roles', { roles: [] }],
])('names %s when it refuses %j', async (field, update) => {
  const response = await sendRequest(await createUser(), 'PATCH /me', update);
  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_INPUT', field } });
});
