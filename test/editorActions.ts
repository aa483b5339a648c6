import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi } from '../dev/fake-api/FakeApi';
import { renderApp } from './renderApp';
import { pressButton, typeInto } from './screenActions';

export async function showSection(name) {
  await fireEventAsync.press(screen.getByRole('tab', { name }));
}

export async function fillDetails({ title = 'Caffeine and focus', reward = '2.00', slots = '10' } = {}) {
  await typeInto('Title', title);
  await typeInto('Reward (USD)', reward);
  await typeInto('Estimated minutes', '6');
  await typeInto('Slots', slots);
}

export async function saveDraft() {
  await pressButton('Save');
  await screen.findByText('Draft saved.');
}

/** Opens the editor on a new project, or on one that is stored with `projectFields`. */
export async function renderEditor(projectFields = undefined, { api = new FakeApi(), step } = {}) {
  const provider = api.addProvider();
  const project = projectFields && api.addProject({ provider, state: 'draft', ...projectFields });
  const route = { screen: 'ProjectEditor', params: project && { projectId: project.id, step } };
  const app = await renderApp({ api, user: provider, role: 'provider', route });
  if (!step) await screen.findByLabelText('Title');

  return {
    api,
    app,
    provider,
    project,
    getSavedDraft: () => api.network.getRequests(project ? 'replaceDraft' : 'createProject').at(-1)?.body,
    async reopenAfterRestart() {
      await app.restartApp();
      await app.openRoute(route);
    },
  };
}
