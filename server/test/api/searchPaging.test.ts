import { expect, test } from 'vitest';
import { PROJECT_SORTS } from '../../src/domain/model.ts';
import { closeProject, createParticipant } from '../support/fixtures.ts';
import { listAllItems, sendRequest } from '../support/requests.ts';
import {
  countProjects,
  publishIdenticalProjects,
  publishProjects,
  searchProjects,
  searchTitles,
} from '../support/search.ts';

function getSortedIds(projects) {
  return projects.map(({ id }) => id).sort();
}

test.each([
  ['newest', ['Third', 'Second', 'First']],
  ['highestReward', ['First', 'Third', 'Second']],
  ['bestPerHour', ['Second', 'Third', 'First']],
  ['endingSoon', ['Second', 'First', 'Third']],
])('sorts by %s', async (sort, expectedTitles) => {
  await publishProjects(
    { title: 'First', rewardCents: 900, estMinutes: 60, deadline: '2027-02-02' },
    { title: 'Second', rewardCents: 100, estMinutes: 1, deadline: '2027-02-01' },
    { title: 'Third', rewardCents: 500, estMinutes: 10, deadline: '2027-02-03' },
  );

  expect(await searchTitles({ sort })).toEqual(expectedTitles);
});

test.each(PROJECT_SORTS)('pages through projects that tie on %s once each', async (sort) => {
  const projects = await publishIdenticalProjects(45);

  const items = await listAllItems(await createParticipant(), `/projects?sort=${sort}`);

  expect(getSortedIds(items)).toEqual(getSortedIds(projects));
});

test('pages through the results of a corrected text', async () => {
  const projects = await publishIdenticalProjects(25);

  const items = await listAllItems(await createParticipant(), '/projects?q=slep');

  expect(getSortedIds(items)).toEqual(getSortedIds(projects));
});

test('repeats no project when another is published between two pages', async () => {
  const projects = await publishIdenticalProjects(25);
  const firstPage = await searchProjects({ sort: 'highestReward' });

  await publishProjects({ rewardCents: 5000 });
  const secondPage = await searchProjects({ sort: 'highestReward', cursor: firstPage.nextCursor });

  expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(getSortedIds(projects));
});

test("skips no project when the cursor's own project closes", async () => {
  const projects = await publishIdenticalProjects(25);
  const firstPage = await searchProjects();

  await closeProject(projects.find(({ id }) => id === firstPage.items.at(-1).id));
  const secondPage = await searchProjects({ cursor: firstPage.nextCursor });

  expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(getSortedIds(projects));
});

test('gives no cursor when the last page is exactly full', async () => {
  await publishIdenticalProjects(20);

  expect(await searchProjects()).toMatchObject({ items: { length: 20 }, nextCursor: null });
});

test('refuses the cursor of another sort', async () => {
  await publishIdenticalProjects(21);
  const { nextCursor } = await searchProjects({ sort: 'highestReward' });

  const response = await sendRequest(
    await createParticipant(),
    `GET /projects?sort=bestPerHour&cursor=${nextCursor}`,
  );

  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_INPUT', field: 'cursor' } });
});

test.each([
  [100, false],
  [101, true],
])('counts %i projects as 100 with isCapped %s', async (projectCount, isCapped) => {
  await publishIdenticalProjects(projectCount);

  expect(await countProjects()).toEqual({ count: 100, isCapped });
});
