import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../dev/fake-api/FakeApi';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function showSection(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

export function fillDetails({ title = 'Caffeine and focus', reward = '2.00', slots = '10' } = {}) {
  typeInto('Title', title);
  typeInto('Reward (USD)', reward);
  typeInto('Estimated minutes', '6');
  typeInto('Slots', slots);
}

export async function saveDraft() {
  await pressButton('Save');
  await screen.findByText('Draft saved.');
}

export async function waitForRoute(app, name) {
  await waitFor(() => expect(app.getCurrentRoute().name).toBe(name));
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
      app.openRoute(route);
    },
  };
}
