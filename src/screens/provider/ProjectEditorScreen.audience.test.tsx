import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderEditor, saveDraft, showSection } from '../../../test/editorActions';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';

const AT_LEAST_40 = { field: 'age', operator: 'gte', value: ['40'] };
const AT_MOST_30 = { field: 'age', operator: 'lte', value: ['30'] };
const IMPOSSIBLE_AGE_MESSAGE = 'Nobody can meet all of your age conditions.';

async function renderAudience(projectFields = {}, api = new FakeApi()) {
  const editor = await renderEditor(projectFields, { api });
  await showSection('Audience');
  return editor;
}

function createApiWithParticipants(participantCount, attributes = {}) {
  const api = new FakeApi();
  for (let index = 0; index < participantCount; index += 1) api.addUser(attributes);
  return api;
}

async function selectOption(dropdownName, optionName) {
  await pressButton(dropdownName);
  await pressControl('radio', optionName);
}

describe('conditions', () => {
  test('saves an age condition', async () => {
    const { getSavedDraft } = await renderAudience();
    await pressButton('Add condition');
    await selectOption(/^Condition 1 operator/, 'at most');
    await typeInto('Condition 1 age', ' 65 ');

    await saveDraft();

    expect(getSavedDraft().conditions).toEqual([{ field: 'age', operator: 'lte', value: ['65'] }]);
  });

  test('saves a country that was found by searching', async () => {
    const { getSavedDraft } = await renderAudience();
    await pressButton('Add condition');
    await selectOption(/^Condition 1 field/, 'Country');
    await pressButton('Add countries');
    await typeInto('Search countries', 'cana');
    await pressControl('checkbox', 'Canada');
    await pressButton('Done');

    await saveDraft();

    expect(getSavedDraft().conditions).toEqual([{ field: 'country', operator: 'in', value: ['CA'] }]);
  });

  test('removes one value of a condition', async () => {
    const { getSavedDraft } = await renderAudience({
      conditions: [{ field: 'country', operator: 'notIn', value: ['US', 'CA'] }],
    });
    await pressButton('Remove United States');

    await saveDraft();

    expect(getSavedDraft().conditions[0].value).toEqual(['CA']);
  });

  test('removes a condition', async () => {
    const { getSavedDraft } = await renderAudience({ conditions: [AT_LEAST_40, AT_MOST_30] });
    await pressButton('Remove condition 1');

    await saveDraft();

    expect(getSavedDraft().conditions).toEqual([AT_MOST_30]);
  });

  test('refuses an empty condition, from any section', async () => {
    await renderAudience({ conditions: [AT_LEAST_40] });
    await pressButton('Add condition');
    await showSection('Details');

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one country.')).toBeOnTheScreen();
  });

  test('shows the server’s refusal of an impossible set as it is typed', async () => {
    await renderAudience({ conditions: [{ ...AT_LEAST_40, value: ['21'] }, AT_MOST_30] });

    await typeInto('Condition 1 age', '40');

    expect(await screen.findByText(IMPOSSIBLE_AGE_MESSAGE)).toBeOnTheScreen();
  });

  test('moves to an impossible set when the server refuses to save it', async () => {
    await renderAudience({ conditions: [{ ...AT_LEAST_40, value: ['21'] }, AT_MOST_30] });
    await typeInto('Condition 1 age', '40');
    await showSection('Tasks');

    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Audience', selected: true })).toBeOnTheScreen();
  });

  test('offers no 21st condition', async () => {
    await renderAudience({ conditions: Array.from({ length: 20 }, () => AT_LEAST_40) });

    expect(screen.getByText('A project can have up to 20 conditions.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add condition' })).toBeNull();
  });
});

describe('estimate', () => {
  test('has no warning when enough participants match', async () => {
    await renderAudience({ slots: 30 }, createApiWithParticipants(30));

    expect(await screen.findByText('About 30')).toBeOnTheScreen();
    expect(screen.queryByText(/Unused slots are refunded/)).toBeNull();
  });

  test('warns when it is below the slot count', async () => {
    await renderAudience({ slots: 31 }, createApiWithParticipants(30));

    expect(await screen.findByText(/more slots than matching participants/)).toBeOnTheScreen();
  });

  test('follows the conditions', async () => {
    await renderAudience({}, createApiWithParticipants(30, { birthYear: 1994 }));
    await screen.findByText('About 30');

    await pressButton('Add condition');
    await typeInto('Condition 1 age', '110');

    expect(await screen.findByText('Fewer than 25')).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    const api = createApiWithParticipants(30);
    api.network.failNextRequest('estimateAudience', 'timeout');
    await renderAudience({}, api);

    await pressButton('Try again');

    expect(await screen.findByText('About 30')).toBeOnTheScreen();
  });
});
