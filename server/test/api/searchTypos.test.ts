import { expect, test } from 'vitest';
import { closeProject, createDraft, createPublishedProject } from '../support/fixtures.ts';
import { callApi } from '../support/requests.ts';
import { countProjects, publishProjects, searchProjects, searchTitles } from '../support/search.ts';

function renameProject(project, title) {
  return callApi(project.provider, `PATCH /projects/${project.id}`, { title, description: '' });
}

test.each([
  ['a missing letter', 'comuting'],
  ['an extra letter', 'commutting'],
  ['a wrong letter', 'commyting'],
  ['swapped letters', 'commutnig'],
  ['a wrong first letter', 'xommuting'],
  ['a missing first letter', 'ommuting'],
  ['a typo in an unfinished word', 'comut'],
])('corrects %s', async (_kind, q) => {
  await publishProjects('Commuting by bus', 'Sleep habits');

  expect(await searchProjects({ q })).toMatchObject({
    items: [{ title: 'Commuting by bus' }],
    correctedQuery: 'commuting',
  });
});

test('keeps the other words of the corrected text as they were typed', async () => {
  await publishProjects('Sleep habits in Zürich');

  expect(await searchProjects({ q: 'Zürich, habbits' })).toMatchObject({ correctedQuery: 'Zürich, habits' });
});

test('spells a correction with its accents', async () => {
  await publishProjects('Résumé feedback');

  expect(await searchProjects({ q: 'resmue' })).toMatchObject({ correctedQuery: 'résumé' });
});

test('corrects a word in another script', async () => {
  await publishProjects('Привычки сна');

  expect(await searchProjects({ q: 'Привчки' })).toMatchObject({ correctedQuery: 'привычки' });
});

test('corrects one typo in each of two words', async () => {
  await publishProjects('Sleep habits');

  expect(await searchProjects({ q: 'slep habbits' })).toMatchObject({ correctedQuery: 'sleep habits' });
});

test('names the most common correction and also finds the others', async () => {
  await publishProjects('Step counters', 'Sleep habits', 'Sleep trackers');

  expect(await searchProjects({ q: 'slep' })).toMatchObject({
    items: { length: 3 },
    correctedQuery: 'sleep',
  });
});

test('chooses the correction that fits the other words', async () => {
  await publishProjects('Step counters', 'Sleep habits', 'Sleep trackers');

  expect(await searchProjects({ q: 'slep counters' })).toMatchObject({ correctedQuery: 'step counters' });
});

test.each([
  ['two typos in a word', 'comutnig'],
  ['a word of three letters', 'bys'],
  ['a number', '2028'],
])('does not correct %s', async (_kind, q) => {
  await publishProjects('Commuting by bus in 2027');

  expect(await searchProjects({ q })).toMatchObject({ items: [], correctedQuery: null });
});

test('does not correct a word whose projects a filter excludes', async () => {
  await publishProjects(
    { title: 'Sleep habits', category: 'academic' },
    { title: 'Steep hills', category: 'industry' },
  );

  expect(await searchProjects({ q: 'sleep', category: 'industry' })).toMatchObject({
    items: [],
    correctedQuery: null,
  });
});

test('counts the projects of the corrected text', async () => {
  await publishProjects('Sleep habits', 'Commuting');

  expect(await countProjects({ q: 'slep' })).toEqual({ count: 1, isCapped: false });
});

test('never suggests a word of a draft', async () => {
  await createDraft({ title: 'Codename Bluebird' });

  expect(await searchProjects({ q: 'bluebrid' })).toMatchObject({ items: [], correctedQuery: null });
});

test('never suggests a word of a closed project', async () => {
  await closeProject(await createPublishedProject({ title: 'Bluebird sightings' }));

  expect(await searchProjects({ q: 'bluebrid' })).toMatchObject({ items: [], correctedQuery: null });
});

test('suggests a word that an edit added', async () => {
  const [project] = await publishProjects('Sleep habits');

  await renameProject(project, 'Insomnia diary');

  expect(await searchTitles({ q: 'insomina' })).toEqual(['Insomnia diary']);
});

test('corrects a word that an edit removed', async () => {
  const [project] = await publishProjects('Sleep habbits');

  await renameProject(project, 'Sleep habits');

  expect(await searchProjects({ q: 'habbits' })).toMatchObject({ correctedQuery: 'habits' });
});

test('publishes concurrent projects that hold the same new words in opposite orders', async () => {
  const words = Array.from({ length: 400 }, (_, index) => `word${index}`);
  const descriptions = [words, words.toReversed(), words, words.toReversed()].map((list) => list.join(' '));
  const drafts = await Promise.all(descriptions.map((description) => createDraft({ description })));

  await Promise.all(drafts.map(({ id, provider }) => callApi(provider, `POST /projects/${id}/publish`)));

  expect(await countProjects({ q: 'word399' })).toEqual({ count: 4, isCapped: false });
});
