import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDraft, createParticipant, createProvider } from '../support/fixtures.ts';
import { callApi, sendRequest } from '../support/requests.ts';
import { searchProjects } from '../support/search.ts';
import { clock } from '../support/testServer.ts';

const CURRENT_YEAR = 2027;
// Small sets make profiles and conditions meet often, also at an age boundary.
const AGES = [18, 29, 30, 31, 120];
const VALUES = {
  country: ['US', 'DE', 'NG'],
  gender: ['female', 'male', 'nonbinary', 'undisclosed'],
  language: ['en', 'de', 'yo'],
};

const profileArbitrary = fc.record({
  birthYear: fc.option(fc.constantFrom(...AGES.map((age) => CURRENT_YEAR - age))),
  country: fc.option(fc.constantFrom(...VALUES.country)),
  gender: fc.option(fc.constantFrom(...VALUES.gender)),
  languages: fc.subarray(VALUES.language),
});

const conditionArbitrary = fc.oneof(
  fc.record({
    field: fc.constant('age'),
    operator: fc.constantFrom('gte', 'lte'),
    value: fc.constantFrom(...AGES.map((age) => [String(age)])),
  }),
  ...Object.entries(VALUES).map(([field, values]) =>
    fc.record({
      field: fc.constant(field),
      operator: fc.constantFrom('in', 'notIn'),
      value: fc.subarray(values, { minLength: 1 }),
    }),
  ),
);

/** The rule as the documentation states it. Shares no code with the server. */
function getExpectedStatus({ field, operator, value }, profile) {
  if (field === 'age') {
    if (profile.birthYear === null) return 'missing';
    const difference = CURRENT_YEAR - profile.birthYear - Number(value[0]);
    return (operator === 'gte' ? difference >= 0 : difference <= 0) ? 'met' : 'unmet';
  }

  const ownValues = field === 'language' ? profile.languages : [profile[field]].filter(Boolean);
  if (ownValues.length === 0) return 'missing';
  const isListed = ownValues.some((ownValue) => value.includes(ownValue));
  return (operator === 'in' ? isListed : !isListed) ? 'met' : 'unmet';
}

async function assertVerdictsMatchOracle(projectId, conditions, profile) {
  const statuses = conditions.map((condition) => getExpectedStatus(condition, profile));
  const eligible = statuses.every((status) => status === 'met');
  const needsProfile = statuses.includes('missing') && !statuses.includes('unmet');
  const viewer = await createParticipant(profile);

  const page = await searchProjects({}, viewer);
  const textPage = await searchProjects({ q: 'sleep' }, viewer);
  const eligiblePage = await searchProjects({ eligibleOnly: true }, viewer);
  const detail = await callApi(viewer, `GET /projects/${projectId}`);
  const { body } = await sendRequest(viewer, `POST /projects/${projectId}/apply`, {});

  expect(page.items[0]).toMatchObject({ id: projectId, eligible, needsProfile });
  expect(textPage.items[0]).toMatchObject({ id: projectId, eligible, needsProfile });
  expect(eligiblePage.items.some(({ id }) => id === projectId)).toBe(eligible);
  expect(detail).toMatchObject({
    eligible,
    needsProfile,
    conditions: statuses.map((status) => ({ status })),
  });
  expect(body).toMatchObject(eligible ? { state: 'inProgress' } : { code: 'NOT_ELIGIBLE' });
}

test('gives the badge, filter, detail and Apply the verdict of an independent oracle', async () => {
  const provider = await createProvider();
  const property = fc.asyncProperty(
    fc.array(conditionArbitrary, { maxLength: 3 }),
    profileArbitrary,
    async (conditions, profile) => {
      const { body: draft } = await sendRequest(provider, 'POST /projects', buildDraft({ conditions }));
      fc.pre(draft.code !== 'IMPOSSIBLE_CONDITIONS');
      clock.advance({ seconds: 1 });
      await callApi(provider, `POST /projects/${draft.id}/publish`);

      await assertVerdictsMatchOracle(draft.id, conditions, profile);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 80 });
});
