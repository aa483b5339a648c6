import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { configureHttpClient } from '@/services/api/httpClient';
import { editAnswer, loadAnswerDrafts } from '@/stores/answers/answerDrafts';
import { startAnswerSync } from '@/stores/answers/answerSync';
import { downloadApplication } from '@/stores/answers/downloadApplication';
import { useAnswerDraftStore } from '@/stores/answers/useAnswerDraftStore';
import { useSessionStore } from '@/stores/useSessionStore';

import { FakeApi } from '../dev/fake-api/FakeApi';

/** The answer store and its sync engine on the fake API, without screens.  */
export async function createSyncHarness(taskFields = [{}, {}]) {
  await AsyncStorage.clear();
  const api = new FakeApi();
  const user = api.addUser();
  const project = api.addProject({ tasks: taskFields });
  const application = api.addApplication({ project, participant: user });

  const token = api.createSession(user);
  let stopSync;

  async function startApp() {
    useAnswerDraftStore.setState(useAnswerDraftStore.getInitialState());
    await loadAnswerDrafts(user.id);
    stopSync = startAnswerSync({ refreshApplication: downloadApplication });
  }

  configureHttpClient({
    apiUrl: 'http://api.tuppence.test',
    adapter: api.network.adapter,
    getToken: () => token,
    onUnauthorized: jest.fn(),
  });
  useSessionStore.setState({ token, user });
  onlineManager.setOnline(true);
  await startApp();
  const { tasks } = await downloadApplication(application.id);

  return {
    api,
    user,
    application,
    serverTasks: project.tasks,
    editTask: (index, input) => editAnswer(application.id, tasks[index], input),
    getDraftAnswer: (index) => useAnswerDraftStore.getState().answers[application.id]?.[tasks[index].id],
    getServerValues: () =>
      tasks.map(({ id }) => application.answers.find(({ taskId }) => taskId === id)?.value ?? null),
    saveFromOtherPhone(index, value, revision) {
      const taskId = tasks[index].id;
      application.answers = [
        ...application.answers.filter((answer) => answer.taskId !== taskId),
        { taskId, value, revision },
      ];
    },
    stopApp: () => stopSync(),
    async restartApp() {
      stopSync();
      await startApp();
    },
  };
}
