import { createMany, createParticipant, createProvider, createPublishedProject } from './fixtures.ts';
import { callApi } from './requests.ts';
import { clock } from './testServer.ts';

/** Publishes the projects a second apart, so the last one is the newest. A string stands for a title. */
export async function publishProjects(...drafts) {
  const provider = await createProvider();
  const projects = [];
  for (const draft of drafts) {
    const overrides = typeof draft === 'string' ? { title: draft } : draft;
    projects.push(await createPublishedProject({ provider, description: '', ...overrides }));
    clock.advance({ seconds: 1 });
  }
  return projects;
}

export async function publishIdenticalProjects(count) {
  const provider = await createProvider();
  return createMany(count, () => createPublishedProject({ provider }));
}

export async function searchProjects(query = {}, viewer = undefined) {
  return callApi(viewer ?? (await createParticipant()), `GET /projects?${new URLSearchParams(query)}`);
}

export async function searchTitles(query, viewer) {
  const { items } = await searchProjects(query, viewer);
  return items.map(({ title }) => title);
}

export async function countProjects(query = {}, viewer = undefined) {
  return callApi(viewer ?? (await createParticipant()), `GET /projects/count?${new URLSearchParams(query)}`);
}
