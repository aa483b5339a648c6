import { screen } from '@testing-library/react-native';

import { clearEditorDrafts } from '@/stores/editorDrafts';

import { fillDetails, renderEditor, saveDraft, showSection } from '../../../test/editorActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeInto, waitForRoute } from '../../../test/screenActions';

describe('after a restart', () => {
  test('restores a new project', async () => {
    const { reopenAfterRestart } = await renderEditor();
    await typeInto('Reward (USD)', '0.2');

    await reopenAfterRestart();

    expect(await screen.findByLabelText('Reward (USD)')).toHaveDisplayValue('0.2');
    expect(screen.getByText('We kept your unsaved changes from last time.')).toBeOnTheScreen();
  });

  test('restores changes to a saved draft', async () => {
    const { reopenAfterRestart } = await renderEditor({ title: 'Caffeine and focus' });
    await typeInto('Title', 'Tea and focus');

    await reopenAfterRestart();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tea and focus');
  });

  test('restores a new project without a connection', async () => {
    const { app, reopenAfterRestart } = await renderEditor();
    await app.setOnline(false);
    await typeInto('Title', 'Written in a tunnel');

    await reopenAfterRestart();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Written in a tunnel');
  });

  test('reopens a half-written task', async () => {
    const { reopenAfterRestart } = await renderEditor();
    await showSection('Tasks');
    await pressButton('Add task: Rating');
    await typeInto('Prompt', 'How focused');

    await reopenAfterRestart();

    expect(await screen.findByLabelText('Prompt')).toHaveDisplayValue('How focused');
  });

  test('starts an empty project once the last one was saved', async () => {
    const { reopenAfterRestart } = await renderEditor();
    await fillDetails();
    await saveDraft();
    await typeInto('Title', 'Changed after saving');

    await reopenAfterRestart();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('goes back to the saved draft when restored changes are discarded', async () => {
    const { reopenAfterRestart } = await renderEditor({ title: 'Caffeine and focus' });
    await typeInto('Title', 'Tea and focus');
    await reopenAfterRestart();

    await pressButton('Discard them');
    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Caffeine and focus');
  });

  test('restores nothing once the account’s drafts are cleared', async () => {
    const { provider, reopenAfterRestart } = await renderEditor();
    await typeInto('Title', 'Confidential study');

    await clearEditorDrafts(provider.id);
    await reopenAfterRestart();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

test('hides unsaved changes from another account on the phone', async () => {
  const { api } = await renderEditor();
  await typeInto('Title', 'Confidential study');
  screen.unmount();

  await renderApp({ api, user: api.addProvider(), route: { screen: 'ProjectEditor' } });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

describe('leaving', () => {
  test('closes at once when nothing changed', async () => {
    const { app } = await renderEditor({ conditions: [{ field: 'age', operator: 'gte', value: ['21'] }] });
    await showSection('Audience');
    await showSection('Tasks');

    await pressButton('Close');

    expect(app.getCurrentRoute().name).toBe('Projects');
  });

  test('asks first when there are unsaved changes', async () => {
    const { app } = await renderEditor();
    await typeInto('Title', 'Caffeine');

    await pressButton('Close');

    expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('ProjectEditor');
  });

  test.each([
    ['Finish later', 'Caffeine'],
    ['Discard changes', ''],
  ])('"%s" leaves the title %j for the next visit', async (choice, expectedTitle) => {
    const { app } = await renderEditor();
    await typeInto('Title', 'Caffeine');
    await pressButton('Close');

    await pressButton(choice);
    await waitForRoute(app, 'Projects');
    await app.openRoute({ screen: 'ProjectEditor' });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(expectedTitle);
  });

  test('stays on the first error when "Save and close" cannot save', async () => {
    await renderEditor();
    await fillDetails({ reward: '0.20' });
    await pressButton('Close');

    await pressButton('Save and close');

    expect(await screen.findByText('The minimum reward is $0.50.')).toBeOnTheScreen();
  });
});

describe('saving over a change from another phone', () => {
  async function saveStaleDraft() {
    const editor = await renderEditor({ title: 'Caffeine and focus' });
    await typeInto('Title', 'Tea and focus');
    Object.assign(editor.project, { title: 'From the other phone', revision: 2 });
    await pressButton('Save');
    await screen.findByText(/This draft has a newer version/);
    return editor;
  }

  test('is refused the first time', async () => {
    const { project } = await saveStaleDraft();

    expect(project.title).toBe('From the other phone');
  });

  test('replaces it the second time', async () => {
    const { project } = await saveStaleDraft();

    await saveDraft();

    expect(project.title).toBe('Tea and focus');
  });
});

test('repeats the idempotency key when the first save’s response is lost', async () => {
  const { api } = await renderEditor();
  await fillDetails();
  api.network.failNextRequest('createProject', 'droppedResponse');
  await pressButton('Save');

  await saveDraft();

  const keys = api.network.getRequests('createProject').map(({ query }) => query.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
