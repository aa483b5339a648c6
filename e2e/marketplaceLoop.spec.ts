import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { ProjectEditorPage } from './support/ProjectEditorPage';
import { openOldestSubmission, approveOpenSubmission } from './support/review';
import { createEmailAddress } from './support/sampleData';
import { signInThroughScreens } from './support/signInThroughScreens';
import { getAnswerField } from './support/taskRunner';
import { visitOnboarding } from './support/visitOnboarding';

const PROJECT_TITLE = 'Bicycle parking at stations';

async function chooseRole(page: Page, role: RegExp, name: string) {
  await page.getByRole('checkbox', { name: role }).click();
  await page.getByRole('textbox', { name: /name/i }).fill(name);
  await page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
}

test('two new accounts go from a funded project to a paid reward', async ({
  page: providerPage,
  mailbox,
  openApp,
  openAppOnOtherPhone,
}) => {
  // This one test crosses every main screen, on two phones.
  test.slow();
  await openApp(null);
  const participantPage = await openAppOnOtherPhone(null);

  await test.step('the provider signs up', async () => {
    await signInThroughScreens(providerPage, mailbox, createEmailAddress());
    await chooseRole(providerPage, /^Provider/, 'Urban Mobility Group');
  });

  await test.step('the provider builds and funds a project', async () => {
    const editor = new ProjectEditorPage(providerPage);
    await editor.openNewProject();
    await editor.fillDetails({ title: PROJECT_TITLE, reward: '2.00', slots: '10' });
    await editor.showSection('Tasks');
    await editor.addTask('Single choice', 'Do you cycle to the station?', ['Yes', 'No']);
    await editor.addTask('Short text', 'What would make parking easier?');
    await editor.startPublishing();
    const checkout = await editor.openCheckout();
    await pressButton(checkout, 'Pay $21.00');
    await checkout.close();
    await expect(providerPage.getByText('Your project is published.')).toBeVisible();
  });

  await test.step('the participant signs up and sets up payouts', async () => {
    await signInThroughScreens(participantPage, mailbox, createEmailAddress());
    await chooseRole(participantPage, /^Participant/, 'Maya Okafor');
    await pressButton(participantPage, 'Skip for now');
    await participantPage.getByRole('tab', { name: 'Earnings' }).click();
    await visitOnboarding(participantPage, 'Use this account');
    await participantPage.getByRole('tab', { name: 'Explore' }).click();
  });

  await test.step('the participant finds and completes the project', async () => {
    await participantPage.getByRole('searchbox').fill('bicycle park');
    await participantPage.getByRole('button', { name: PROJECT_TITLE }).click();
    await pressButton(participantPage, 'Apply');
    await participantPage.getByRole('radio', { name: 'Yes' }).click();
    await pressButton(participantPage, 'Next');
    await getAnswerField(participantPage).fill('A roof over the racks');
    await pressButton(participantPage, 'Review answers');
    await pressButton(participantPage, 'Submit');
    await pressButton(participantPage, 'Done');
  });

  await test.step('the provider reads and approves the submission', async () => {
    await providerPage.goto('/review');
    await openOldestSubmission(providerPage);
    await expect(providerPage.getByText('A roof over the racks')).toBeVisible();
    await approveOpenSubmission(providerPage);
    await expect(providerPage.getByText('You’re all caught up.')).toBeVisible();
  });

  await participantPage.getByRole('tab', { name: 'Earnings' }).click();
  const payout = participantPage.getByRole('button', { name: `${PROJECT_TITLE}, $2.00, Paid` });
  await expect(payout).toContainText('+$2.00');
});
