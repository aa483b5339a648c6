import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

let api;
let provider;

beforeEach(() => {
  api = new FakeApi();
  provider = api.addProvider();
});

function renderProject(project) {
  const route = { screen: 'OwnedProject', params: { projectId: project.id } };
  return renderApp({ api, user: provider, role: 'provider', route });
}

function addProjectWithApprovals(approvedCount) {
  const project = api.addProject({ provider, rewardCents: 200, slots: 10 });
  for (let index = 0; index < approvedCount; index += 1) api.addApplication({ project, state: 'approved' });
  return project;
}

async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('overview', () => {
  test('states what was charged, paid and still held', async () => {
    await renderProject(addProjectWithApprovals(4));
    await screen.findByText('Still held');

    expect(screen.root).toHaveTextContent(
      /Charged\$21\.00Paid to participants\$8\.00Fees\$0\.40Refunded\$0\.00Still held\$12\.60/,
    );
  });

  test('describes conditions in plain words', async () => {
    const conditions = [{ field: 'country', operator: 'in', value: ['US'] }];
    await renderProject(api.addProject({ provider, conditions }));

    expect(await screen.findByText(/United States/)).toBeOnTheScreen();
  });

  test('reveals the rest of a long task list on request', async () => {
    const tasks = Array.from({ length: 9 }, (_, index) => ({ prompt: `Prompt ${index + 1}` }));
    await renderProject(api.addProject({ provider, tasks }));

    await pressButton('Show all 9 tasks');

    expect(screen.getByText('9. Prompt 9')).toBeOnTheScreen();
  });

  test("shares the participants' link", async () => {
    const project = api.addProject({ provider, title: 'Sleep habits' });
    const app = await renderProject(project);

    await pressButton('Share link');

    expect(app.device.shareLink).toHaveBeenCalledWith({
      title: 'Sleep habits',
      url: `https://tuppence.example/open/projects/${project.id}`,
    });
  });

  test("opens the project's review queue", async () => {
    const project = api.addProject({ provider });
    api.addApplication({ project, state: 'submitted' });
    const app = await renderProject(project);

    await pressButton('Review 1 submission');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Review', params: { projectId: project.id } });
  });

  test("refuses another provider's project", async () => {
    await renderProject(api.addProject({ provider: api.addProvider() }));

    expect(await screen.findByText('We couldn’t find that.')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('names the refund before it closes anything', async () => {
    await renderProject(addProjectWithApprovals(4));

    await chooseMenuAction(/Close project/);

    expect(await screen.findByRole('button', { name: 'Close and refund $12.60' })).toBeEnabled();
    expect(api.network.getRequests('closeProject')).toEqual([]);
  });

  test('counts an applicant who joined after the page loaded', async () => {
    const project = addProjectWithApprovals(4);
    await renderProject(project);
    await screen.findByText('Still held');
    api.addApplication({ project, state: 'inProgress' });

    await chooseMenuAction(/Close project/);

    expect(await screen.findByRole('button', { name: 'Close and refund $10.50' })).toBeOnTheScreen();
  });

  test('shows the project as closed after the confirmation', async () => {
    await renderProject(addProjectWithApprovals(4));
    await chooseMenuAction(/Close project/);

    await pressButton('Close and refund $12.60');

    expect(await screen.findByText('You closed this project to new applicants.')).toBeOnTheScreen();
  });

  test('shows a failure in the sheet', async () => {
    await renderProject(addProjectWithApprovals(4));
    api.network.failNextRequest('closeProject', 'unreachable');
    await chooseMenuAction(/Close project/);

    await pressButton('Close and refund $12.60');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Tuppence/);
  });

  test('is disabled offline', async () => {
    const app = await renderProject(addProjectWithApprovals(4));
    await pressButton('More actions');

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: /Close project/ })).toBeDisabled();
  });
});

describe('drafts', () => {
  function addDraft(payment = {}) {
    return Object.assign(api.addProject({ provider, state: 'draft' }), payment);
  }

  test('opens the copy after Duplicate', async () => {
    await renderProject(addProjectWithApprovals(1));

    await chooseMenuAction(/Duplicate/);

    expect(await screen.findByText('Cost to publish')).toBeOnTheScreen();
  });

  test('returns to a list without the draft after Delete', async () => {
    await renderProject(addDraft());
    await chooseMenuAction('Delete draft');
    await screen.findByText('Delete this draft?');

    await pressButton('Delete draft');

    expect(await screen.findByText('Create your first project.')).toBeOnTheScreen();
  });

  test('opens the funding summary from Publish', async () => {
    const app = await renderProject(addDraft());

    await pressButton('Publish');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'ProjectEditor', params: { step: 'payment' } });
  });

  test('says that a payment was declined', async () => {
    await renderProject(addDraft({ paymentStatus: 'declined' }));

    expect(await screen.findByText('Your payment didn’t go through')).toBeOnTheScreen();
  });

  test('reopens an unfinished checkout', async () => {
    const app = await renderProject(addDraft({ paymentStatus: 'actionRequired' }));

    await pressButton('Open payment page');

    expect(app.device.openUrl).toHaveBeenCalledWith(api.database.payments.checkoutUrl);
  });

  test('follows a pending payment until the project is published', async () => {
    const draft = addDraft({ paymentStatus: 'pending' });
    await renderProject(draft);
    await screen.findByText('Confirming your payment');

    api.recordChargeOutcome(draft, 'succeeded');

    await waitFor(() => expect(screen.getByText('Your project is live')).toBeOnTheScreen());
  });
});
