import { describeCondition, describeConditions } from './describeConditions';

test.each([
  ['age', 'gte', ['21'], 'Age 21 or older'],
  ['age', 'lte', ['45'], 'Age 45 or younger'],
  ['country', 'in', ['CA', 'FR'], 'Lives in Canada or France'],
  ['country', 'notIn', ['US'], 'Doesn’t live in the United States'],
  ['gender', 'in', ['female', 'undisclosed'], 'Gender: female or not disclosed'],
  ['gender', 'notIn', ['male'], 'Any gender except male'],
  ['language', 'in', ['en'], 'Speaks English'],
  ['language', 'notIn', ['de', 'es'], 'Doesn’t speak German or Spanish'],
])('describes %s %s %j as "%s"', (field, operator, value, expected) => {
  expect(describeCondition({ field, operator, value })).toBe(expected);
});

test('merges age conditions into their narrowest range', () => {
  const descriptions = describeConditions([
    { field: 'age', operator: 'lte', value: ['45'] },
    { field: 'age', operator: 'gte', value: ['18'] },
    { field: 'age', operator: 'gte', value: ['25'] },
  ]);

  expect(descriptions.map(({ text }) => text)).toEqual(['Age 25 to 45']);
});

test('marks an age range unmet when either bound is', () => {
  const [description] = describeConditions([
    { field: 'age', operator: 'gte', value: ['18'], status: 'met' },
    { field: 'age', operator: 'lte', value: ['25'], status: 'unmet' },
  ]);

  expect(description.status).toBe('unmet');
});

test('shortens a long list of countries', () => {
  const [description] = describeConditions([
    { field: 'country', operator: 'in', value: ['CA', 'FR', 'DE', 'ES', 'IT', 'JP'] },
  ]);

  expect(description.shortText).toBe('Lives in Canada, France, Germany, Spain or 2 more');
});
