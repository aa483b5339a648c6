import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { typeAnswer } from '../../../test/renderTaskRunner';
import { pressButton } from '../../../test/screenActions';

async function answerPreview(text) {
  const api = new FakeApi();
  const { tasks } = api.addProject();
  await renderApp({ api, user: api.addProvider(), route: { screen: 'TaskPreview', params: { tasks } } });
  await screen.findByText('Task 1 of 1');
  await typeAnswer(text);
  await pressButton('Review answers');
}

test('runs the tasks through to the summary', async () => {
  await answerPreview('By tram');

  expect(screen.getByText('By tram')).toBeOnTheScreen();
});

test('stores nothing', async () => {
  await answerPreview('By tram');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('By tram');
});
