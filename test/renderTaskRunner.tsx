import { screen } from '@testing-library/react-native';

import { FakeApi } from '../dev/fake-api/FakeApi';
import { renderApp } from './renderApp';
import { typeInto } from './screenActions';

/** Opens the Task Runner on a new application. `answers` are the server's, in task order. */
export async function renderTaskRunner({ tasks = [{}], answers, conditions = [] } = {}) {
  const api = new FakeApi();
  const user = api.addUser();
  const project = api.addProject({ tasks, conditions });
  const application = api.addApplication({ project, participant: user, answers });
  const route = { screen: 'TaskRunner', params: { applicationId: application.id } };
  const app = await renderApp({ api, user, route });
  await screen.findByText(/^(Task \d+ of \d+|Check your answers)$/);

  function getServerValues() {
    return project.tasks.map(
      ({ id }) => application.answers.find(({ taskId }) => taskId === id)?.value ?? null,
    );
  }

  return { api, app, user, project, application, route, getServerValues };
}

export async function typeAnswer(text) {
  await typeInto('Your answer', text);
}
