import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import {
  createApplication,
  createApprovedSubmission,
  createParticipant,
  createPublishedProject,
  createSubmission,
  rejectSubmission,
  submitApplication,
} from '../support/fixtures.ts';
import { callApi, listAllItems } from '../support/requests.ts';
import { clock } from '../support/testServer.ts';

const TEXT_TASK = { type: 'longText', prompt: 'Tell us more', required: false };
const NUMBER_TASK = { type: 'number', prompt: 'Change in hours', required: false };
const RATING_TASK = { type: 'rating', prompt: 'How rested?', required: false };
const MULTI_TASK = {
  type: 'multiChoice',
  prompt: 'Do you nap?',
  options: ['Yes, often', 'No'],
  required: false,
};

/** A project with one task, and one approved submission per value. */
async function createAnsweredProject(task, values) {
  const project = await createPublishedProject({ tasks: [task], slots: 100 });
  for (const value of values) {
    await createApprovedSubmission(project, { values: [value] });
    clock.advance({ seconds: 1 });
  }
  return project;
}

async function getTaskResult(project) {
  return (await callApi(project.provider, `GET /projects/${project.id}/results`)).tasks[0];
}

async function readCsv(project, fileName = 'results.csv') {
  return parse(await callApi(project.provider, `GET /projects/${project.id}/${fileName}`), {
    bom: true,
    columns: true,
  });
}

describe('Results', () => {
  test('counts each option of a single choice, and the skips', async () => {
    const project = await createAnsweredProject({ ...MULTI_TASK, type: 'singleChoice' }, ['No', 'No', null]);
    expect(await getTaskResult(project)).toMatchObject({
      answeredCount: 2,
      skippedCount: 1,
      distribution: [
        { label: 'Yes, often', count: 0 },
        { label: 'No', count: 2 },
      ],
    });
  });

  test('counts every selection of a multiple choice', async () => {
    const project = await createAnsweredProject(MULTI_TASK, [['Yes, often', 'No'], ['No']]);
    expect((await getTaskResult(project)).distribution.map(({ count }) => count)).toEqual([1, 2]);
  });

  test('gives the distribution and mean of a rating', async () => {
    const { distribution, statistics } = await getTaskResult(
      await createAnsweredProject(RATING_TASK, [2, 5, 5]),
    );
    expect(distribution.map(({ count }) => count)).toEqual([0, 1, 0, 0, 2]);
    expect(statistics.mean).toBe(4);
  });

  test('gives the minimum, median, mean and maximum of a number', async () => {
    const project = await createAnsweredProject(NUMBER_TASK, [-5, 0, 2.5, 10.5, null]);
    expect((await getTaskResult(project)).statistics).toEqual({ min: -5, median: 1.25, mean: 2, max: 10.5 });
  });

  test('has no statistics before the first approval', async () => {
    expect(await getTaskResult(await createAnsweredProject(NUMBER_TASK, []))).toMatchObject({
      answeredCount: 0,
      statistics: null,
    });
  });

  test('pages through text answers in the order of submission', async () => {
    const texts = Array.from({ length: 23 }, (_, index) => `Answer ${index}`);
    const project = await createAnsweredProject(TEXT_TASK, texts);
    const answers = await listAllItems(
      project.provider,
      `/projects/${project.id}/tasks/${project.tasks[0].id}/answers`,
    );
    expect(answers.map(({ text }) => text)).toEqual(texts);
  });

  test('and the export hold approved submissions only', async () => {
    const project = await createAnsweredProject(TEXT_TASK, ['approved']);
    await createSubmission(project, { values: ['waiting'] });
    await rejectSubmission(project, await createSubmission(project, { values: ['rejected'] }));

    expect(await getTaskResult(project)).toMatchObject({ answeredCount: 1, sampleTexts: ['approved'] });
    expect(await readCsv(project)).toMatchObject([{ q01: 'approved' }]);
  });
});

describe('results.csv', () => {
  test('has the code, times and used attributes of each submission', async () => {
    const project = await createPublishedProject({
      consentText: 'I agree.',
      conditions: [
        { field: 'language', operator: 'in', value: ['en'] },
        { field: 'age', operator: 'gte', value: ['18'] },
      ],
    });
    const application = await createApplication(
      project,
      await createParticipant({ birthYear: 1994, languages: ['en', 'es'] }),
    );
    clock.advance({ seconds: 90 });
    await submitApplication(application, ['Reading']);
    await callApi(project.provider, `POST /applications/${application.id}/approve`);

    expect(await readCsv(project)).toEqual([
      {
        participant_code: application.participantCode,
        consented_at: '2027-01-11T12:00:00.000Z',
        started_at: '2027-01-11T12:00:00.000Z',
        submitted_at: '2027-01-11T12:01:30.000Z',
        seconds_taken: '90',
        age: '33',
        languages: 'en es',
        q01: 'Reading',
      },
    ]);
  });

  test('has one 0/1 column per option, blank when the task was skipped', async () => {
    const project = await createAnsweredProject(MULTI_TASK, [['Yes, often', 'No'], ['No'], null]);
    expect(await readCsv(project)).toMatchObject([
      { q01_01: '1', q01_02: '1' },
      { q01_01: '0', q01_02: '1' },
      { q01_01: '', q01_02: '' },
    ]);
  });

  test.each(['=1+1', '+1', '-5', '@SUM(A1)'])('keeps the text %s from running as a formula', async (text) => {
    expect(await readCsv(await createAnsweredProject(TEXT_TASK, [text]))).toMatchObject([
      { q01: `'${text}` },
    ]);
  });

  test('keeps zero and a negative number as numbers', async () => {
    expect(await readCsv(await createAnsweredProject(NUMBER_TASK, [0, -5]))).toMatchObject([
      { q01: '0' },
      { q01: '-5' },
    ]);
  });

  test('keeps quotes, commas, line breaks and emoji in one cell', async () => {
    const text = 'She said "naïve", then\nleft\r\n👍';
    expect(await readCsv(await createAnsweredProject(TEXT_TASK, [text]))).toMatchObject([{ q01: text }]);
  });

  test('starts with the byte order mark that Excel needs', async () => {
    const project = await createPublishedProject();
    expect(await callApi(project.provider, `GET /projects/${project.id}/results.csv`)).toMatch(/^\uFEFF/);
  });

  test('holds every submission when there are several pages', async () => {
    const numbers = Array.from({ length: 45 }, (_, index) => index);
    const rows = await readCsv(await createAnsweredProject(NUMBER_TASK, numbers));
    expect(rows.map(({ q01 }) => Number(q01))).toEqual(numbers);
  });
});

test("codebook.csv gives each column's prompt, type and option", async () => {
  const rows = await readCsv(
    await createPublishedProject({ tasks: [RATING_TASK, MULTI_TASK] }),
    'codebook.csv',
  );
  expect(rows.slice(-3)).toEqual([
    { column: 'q01', prompt: 'How rested?', type: 'rating', option: '' },
    { column: 'q02_01', prompt: 'Do you nap?', type: 'multiChoice', option: 'Yes, often' },
    { column: 'q02_02', prompt: 'Do you nap?', type: 'multiChoice', option: 'No' },
  ]);
});
