import { approveApplication, listApplications } from '@/services/api/generated/sdk.gen';

import { getButton } from '../../e2e/support/buttons';
import type { TestUser } from '../../e2e/support/MarketplaceApi';
import { ProjectEditorPage } from '../../e2e/support/ProjectEditorPage';
import { getAnswerField } from '../../e2e/support/taskRunner';
import type { VideoRecorder } from './VideoRecorder';

/** Starts on Explore. `provider` owns the seeded project that `participant` completes. */
export async function recordParticipantChapter(
  recorder: VideoRecorder,
  participant: TestUser,
  provider: TestUser,
): Promise<void> {
  const page = recorder.appPage;
  const project = page.getByRole('button', { name: /morning coffee/ });
  await page.getByText('You qualify').first().waitFor();
  await recorder.showTitleCard(2);

  await recorder.showCaption(2);
  await recorder.typeText(page.getByRole('searchbox'), 'morning coffee', 0.2);
  await recorder.holdScreen(1.4);
  await recorder.tapElement(project, 0);

  await recorder.showCaption(2.2);
  await recorder.scrollDown(240, 1.2);
  await recorder.tapElement(getButton(page, 'Apply'), 0);

  await page.getByText('Task 1 of 5').waitFor();
  await recorder.showCaption(1.4);
  await recorder.tapElement(page.getByRole('radio', { name: 'Pour-over' }));
  await recorder.tapElement(getButton(page, 'Next'));
  await recorder.tapElement(page.getByRole('checkbox', { name: 'Roast level' }), 0.2);
  await recorder.tapElement(page.getByRole('checkbox', { name: 'Origin' }), 0.3);
  await recorder.tapElement(getButton(page, 'Next'));
  await recorder.typeText(getAnswerField(page), '2');
  await recorder.tapElement(getButton(page, 'Next'));
  await recorder.tapElement(page.getByRole('radio').nth(3));
  await recorder.tapElement(getButton(page, 'Next'));
  await recorder.typeText(getAnswerField(page), 'A local roaster');
  await recorder.tapElement(getButton(page, 'Review answers'), 0);

  await recorder.showCaption(2);
  await recorder.tapElement(getButton(page, 'Submit'), 0);
  await getButton(page, 'Done').waitFor();
  await recorder.holdScreen(2);
  await approveLatestSubmission(participant, provider);
  await recorder.tapElement(getButton(page, 'Done'), 0.3);
  await recorder.tapElement(page.getByRole('tab', { name: 'Earnings' }), 0);

  await recorder.showCaption(2.2);
  await recorder.scrollDown(360, 2);
}

/** Starts on Projects, as a provider with a saved payment method and submissions to review. */
export async function recordProviderChapter(recorder: VideoRecorder): Promise<void> {
  const page = recorder.appPage;
  const editor = new ProjectEditorPage(page);
  await page.getByText('Slots', { exact: true }).first().waitFor();
  await recorder.showTitleCard(2);

  await recorder.showCaption(1.4);
  await recorder.tapElement(editor.getButton('New project'), 0.3);
  await recorder.typeText(editor.getField('Title'), 'Alarm clock habits', 0.2);
  await recorder.scrollDown(216, 0.1);
  await recorder.typeText(editor.getField('Reward (USD)'), '2.00', 0.2);
  await recorder.typeText(editor.getField('Slots'), '10', 0.2);
  await recorder.typeText(editor.getField('Estimated minutes'), '5', 1);
  await recorder.tapElement(page.getByRole('tab', { name: 'Audience' }), 0);

  await recorder.showCaption(1.4);
  await recorder.tapElement(editor.getButton('Add condition'));
  await recorder.typeText(editor.getField('Condition 1 age'), '35', 0.2);
  await recorder.holdScreen(1.8);
  await recorder.tapElement(page.getByRole('tab', { name: 'Tasks' }), 0);

  await recorder.showCaption(1.6);
  await recorder.tapElement(editor.getButton('Add task: Rating'), 0.3);
  await recorder.typeText(editor.getField('Prompt'), 'How easily do you wake up?');
  await recorder.tapElement(editor.getButton('Add task'), 1);
  await recorder.tapElement(editor.getButton('Publish'), 0);

  await editor.getButton(/^Pay /).waitFor();
  await recorder.showCaption(3.6);
  await recorder.tapElement(editor.getButton(/^Pay /), 0);
  await page.getByText('Your project is live').waitFor();
  await recorder.holdScreen(1.6);

  await page.goto('/review');
  await editor.getButton('Approve all').waitFor();
  await recorder.showCaption(1.6);
  await recorder.tapElement(page.getByRole('button', { name: /^Participant / }).first(), 1.2);
  await recorder.scrollDown(168, 0.8);
  await recorder.tapElement(editor.getButton(/^Approve and pay/), 1);
  await recorder.tapElement(
    page.getByRole('dialog').getByRole('button', { name: 'Approve', exact: true }),
    1,
  );

  await page.goto('/my-projects');
  await page.getByRole('button', { name: /^Sleep habits/ }).click();
  await page.getByRole('tab', { name: 'Results' }).click();
  await recorder.showCaption(1.8);
  await recorder.scrollDown(264, 1.6);
  await recorder.tapElement(editor.getButton('Export CSV'), 1.6);
}

async function approveLatestSubmission(participant: TestUser, provider: TestUser): Promise<void> {
  const { data } = await listApplications({ client: participant.client, query: { state: 'submitted' } });
  const [latest] = data.items;
  if (!latest) throw new Error('The participant has no application with state=submitted.');
  await approveApplication({ client: provider.client, path: { id: latest.id } });
}
