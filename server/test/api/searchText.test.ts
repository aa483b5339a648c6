import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createParticipant } from '../support/fixtures.ts';
import { sendRequest } from '../support/requests.ts';
import { publishProjects, searchTitles } from '../support/search.ts';

test.each([
  ['a prefix', 'Sleep habits', 'sle'],
  ['another case', 'Sleep habits', 'SLEEP'],
  ['words in another order', 'Sleep habits of students', 'stud sleep'],
  ['no accent', 'Café culture', 'cafe'],
  ['an accent that the title lacks', 'Cafe culture', 'CAFÉ'],
  ['a combining accent', 'Café culture', 'cafe\u0301'],
  ['ss for ß', 'Die Straße', 'strasse'],
  ['l for ł', 'Life in Łódź', 'lodz'],
  ['no apostrophe', 'Women’s health', 'womens'],
  ['a straight apostrophe', 'Women’s health', "women's"],
  ['an apostrophe that the title lacks', 'Womens health', 'women’s'],
  ['the word after an elision', "Sondage de l'été", 'ete'],
  ['no hyphen', 'Home Wi-Fi', 'wifi'],
  ['a hyphen that the title lacks', 'Email overload', 'e-mail'],
  ['a hyphen for a space', 'Self care routines', 'self-care'],
  ['part of a hyphenated word', 'Self-care routines', 'care'],
  ['a host name', 'Test https://shop.example.com/cart', 'example.com'],
  ['part of a path', 'Test https://shop.example.com/cart', 'cart'],
  ['query operators', 'Sleep habits', '!sleep & (habits:* |'],
  ['Cyrillic in another case', 'Привычки сна', 'ПРИВЫЧ'],
  ['a Greek prefix that ends in sigma', 'Κόσμος και ύπνος', 'ΚΟΣ'],
  ['Arabic without vowel marks', 'عادات النَّوم', 'النوم'],
  ['Devanagari', 'नींद की आदतें', 'नींद'],
  ['a Chinese word inside a sentence', '大学生睡眠习惯调查', '睡眠'],
  ['one Chinese character', '大学生睡眠习惯调查', '查'],
  ['a Japanese word beside Latin letters', 'iPhoneアプリの調査', 'アプリ iphone'],
  ['a Korean word inside a compound', '대학생 수면습관 조사', '습관'],
  ['full-width letters', 'Sleep habits', 'ｓｌｅｅｐ'],
  ['an emoji', 'Morning coffee☕️', '☕'],
])('finds a project by %s', async (_kind, title, q) => {
  await publishProjects(title, 'Unrelated project');

  expect(await searchTitles({ q })).toEqual([title]);
});

test('searches the description', async () => {
  await publishProjects({ title: 'Sleep habits', description: 'About melatonin.' }, 'Commuting');

  expect(await searchTitles({ q: 'melatonin' })).toEqual(['Sleep habits']);
});

test('requires every word', async () => {
  await publishProjects('Sleep habits', 'Eating habits', 'Sleep trackers');

  expect(await searchTitles({ q: 'sleep habits' })).toEqual(['Sleep habits']);
});

test('ignores the words after the tenth', async () => {
  await publishProjects('one two three four five six seven eight nine ten');

  expect(await searchTitles({ q: 'one two three four five six seven eight nine ten eleven' })).toHaveLength(
    1,
  );
});

test('finds every word that a prefix starts, beside another word', async () => {
  await publishProjects('Sleep diary', 'Sleeping diary', 'Sleet diary');

  expect(await searchTitles({ q: 'sleep diary' })).toEqual(['Sleeping diary', 'Sleep diary']);
});

test('does not match Chinese characters that are not adjacent', async () => {
  await publishProjects('大学生睡眠习惯调查');

  expect(await searchTitles({ q: '大查' })).toEqual([]);
});

test('treats blank text as no search', async () => {
  await publishProjects('Sleep habits');

  expect(await searchTitles({ q: '  ' })).toEqual(['Sleep habits']);
});

test('finds nothing for punctuation alone', async () => {
  await publishProjects('Sleep habits');

  expect(await searchTitles({ q: '%_\\' })).toEqual([]);
});

test('indexes a description that is one word of 4,000 characters', async () => {
  await publishProjects({ title: 'Long word', description: 'я'.repeat(4000) });

  expect(await searchTitles({ q: 'я'.repeat(200) })).toEqual(['Long word']);
});

test('answers any text without an error', async () => {
  await publishProjects('Sleep habits');
  const viewer = await createParticipant();
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 50 }),
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.string({ unit: fc.constantFrom('sleep', 'slep', 'ŉ', 'ﷺ', '\0', ...` '"\\&|!():*<->.?[`) }),
  );

  await fc.assert(
    fc.asyncProperty(textArbitrary, async (q) => {
      const { status } = await sendRequest(viewer, `GET /projects?${new URLSearchParams({ q })}`);
      expect(status).toBe(200);
    }),
    { seed: 1, numRuns: 150 },
  );
});
