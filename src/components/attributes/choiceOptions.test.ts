import { filterChoiceOptions, listChoiceOptions } from './choiceOptions';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CH', languageCode: 'de' }],
}));

function getFirstLabels(options, count) {
  return options.slice(0, count).map(({ label }) => label);
}

test('offers the phone’s region first', () => {
  expect(getFirstLabels(listChoiceOptions('country', []), 2)).toEqual(['Switzerland', 'Afghanistan']);
});

test('offers the selected languages before the phone’s', () => {
  expect(getFirstLabels(listChoiceOptions('language', ['es']), 2)).toEqual(['Spanish', 'German']);
});

test.each([
  ['country', "COTE D'IV", 'Côte d’Ivoire'],
  ['country', 'turkiye', 'Türkiye'],
  ['country', ' zealand ', 'New Zealand'],
  ['country', 'uk', 'United Kingdom'],
  ['country', 'U.S.A.', 'United States'],
  ['language', 'francais', 'French'],
  ['language', '日本', 'Japanese'],
])('finds the %s %j as %s', (field, searchText, expectedLabel) => {
  const matches = filterChoiceOptions(listChoiceOptions(field, []), searchText);

  expect(matches[0].label).toBe(expectedLabel);
});

test('finds nothing for an unknown name', () => {
  expect(filterChoiceOptions(listChoiceOptions('country', []), 'atlantis')).toEqual([]);
});
