import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, waitForTextRemoval } from '../../../test/screenActions';

let api;
let provider;

beforeEach(() => {
  api = new FakeApi();
  provider = api.addProvider();
});

/** Opens the results of a project with one `task`, and one approved submission for each of `values`. */
async function renderResults(task, values) {
  const project = api.addProject({ provider, tasks: [{ required: false, ...task }] });
  for (const value of values) api.addApplication({ project, state: 'approved', answers: [value] });
  const route = { screen: 'OwnedProject', params: { projectId: project.id } };
  const app = await renderApp({ api, user: provider, role: 'provider', route });
  await pressControl('tab', 'Results');
  return app;
}

async function exportFile(fileName) {
  await pressButton('Export CSV');
  await pressButton(new RegExp(fileName));
}

describe('summaries', () => {
  test('says that there are no results before the first approval', async () => {
    await renderResults({ type: 'rating' }, []);

    expect(await screen.findByText('No results yet.')).toBeOnTheScreen();
  });

  test("gives an option's share of those who answered", async () => {
    await renderResults({ type: 'singleChoice' }, ['Bus', 'Bus', 'Bus', 'Train', null]);

    expect(await screen.findByLabelText('Bus: 75%, 3')).toBeOnTheScreen();
  });

  test('counts skipped answers', async () => {
    await renderResults({ type: 'singleChoice' }, [null, null]);

    expect(await screen.findByText('0 answered · 2 skipped')).toBeOnTheScreen();
  });

  test("rounds a rating's mean to one decimal place", async () => {
    await renderResults({ type: 'rating' }, [5, 4, 2]);

    expect(await screen.findByText('3.7')).toBeOnTheScreen();
  });

  test("gives a number's minimum, median, mean and maximum", async () => {
    await renderResults({ type: 'number' }, [0, 2, 10]);
    await screen.findByText('Median');

    expect(screen.root).toHaveTextContent(/Minimum0Median2Mean4Maximum10/);
  });

  test('lists the text answers beyond the samples', async () => {
    await renderResults({ type: 'longText' }, ['Reading', 'Tea', 'A walk', 'Music']);

    await pressButton('Read all 4 answers');

    expect(await screen.findAllByText(/^Participant /)).toHaveLength(4);
  });

  test('shows a failed request as an error, not as no results', async () => {
    api.network.failRequests('getResults', 'timeout');
    await renderResults({ type: 'rating' }, [5]);

    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test.each([
    ['results.csv', /^\uFEFF"?participant_code/],
    ['codebook.csv', /^\uFEFF"?column/],
  ])('shares %s with one byte order mark', async (fileName, expectedStart) => {
    const app = await renderResults({ type: 'rating' }, [5]);

    await exportFile(fileName);

    await waitFor(() =>
      expect(app.device.shareFile).toHaveBeenCalledWith({
        fileName,
        mimeType: 'text/csv',
        content: expect.stringMatching(expectedStart),
      }),
    );
  });

  test('says when the download fails', async () => {
    await renderResults({ type: 'rating' }, [5]);
    api.network.failNextRequest('exportResults', 'unreachable');

    await exportFile('results.csv');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Tuppence/);
  });

  test('reopens without the message of an earlier failure', async () => {
    await renderResults({ type: 'rating' }, [5]);
    api.network.failNextRequest('exportResults', 'unreachable');
    await exportFile('results.csv');
    await screen.findByRole('alert');
    await pressButton('Close');
    await waitForTextRemoval('results.csv');

    await pressButton('Export CSV');

    await screen.findByText('results.csv');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says when the phone cannot store the file', async () => {
    const app = await renderResults({ type: 'rating' }, [5]);
    app.device.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await exportFile('results.csv');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t save the file/);
  });
});
