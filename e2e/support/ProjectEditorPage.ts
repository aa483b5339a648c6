import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './buttons';

interface Details {
  title?: string;
  reward?: string;
  slots?: string;
}

/** Drives the Project Editor through its screens. */
export class ProjectEditorPage {
  constructor(private readonly page: Page) {}

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return getButton(this.page, name);
  }

  getTaskRows(): Locator {
    return this.getButton(/^Task \d+:/);
  }

  getTaskRow(prompt: string): Locator {
    return this.getButton(new RegExp(`^Task \\d+: ${prompt}$`));
  }

  async openNewProject(): Promise<void> {
    await this.getButton('New project').first().click();
  }

  /** Opens a draft from the Projects tab. */
  async openDraft(title: string): Promise<void> {
    await this.getButton(`Keep editing ${title}`).click();
    await expect(this.getField('Title')).toHaveValue(title);
  }

  async showSection(name: 'Details' | 'Audience' | 'Tasks'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillDetails({
    title = 'Caffeine and afternoon focus',
    reward = '2.00',
    slots = '10',
  }: Details = {}): Promise<void> {
    await this.getField('Title').fill(title);
    await this.getField('Reward (USD)').fill(reward);
    await this.getField('Estimated minutes').fill('6');
    await this.getField('Slots').fill(slots);
  }

  async addTask(typeLabel: string, prompt: string, options?: string[]): Promise<void> {
    await this.getButton(`Add task: ${typeLabel}`).click();
    await this.getField('Prompt').fill(prompt);
    if (options) await this.getField('Options').fill(options.join('\n'));
    await this.getButton('Add task').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** The list renders only the rows near the screen, so this scrolls until the row exists. */
  async scrollToTask(prompt: string): Promise<void> {
    await this.getTaskRows().first().hover();
    await expect(async () => {
      await this.page.mouse.wheel(0, 3000);
      await expect(this.getTaskRow(prompt)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0] });
  }

  /** Drags a task by its handle and keeps the mouse button down. */
  async startDrag(prompt: string, distance: number): Promise<void> {
    const handle = this.getTaskRow(prompt).locator('..').getByTestId('drag-handle');
    await handle.hover();
    const box = await handle.boundingBox();
    if (!box) throw new Error(`The drag handle is not visible: prompt=${prompt}`);

    await this.page.mouse.down();
    // The row tilts once the list has picked it up.
    await expect(handle.locator('..')).not.toHaveCSS('transform', 'none');
    await this.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, { steps: 20 });
  }

  /** Opens the funding summary of the draft on screen. */
  async startPublishing(): Promise<void> {
    await this.showSection('Tasks');
    await this.getButton('Publish').click();
  }

  /** Presses the funding sheet's button, and returns the checkout page that it opens. */
  async openCheckout(): Promise<Page> {
    const checkout = this.page.context().waitForEvent('page');
    await this.getButton(/^(Pay |Try paying |Continue to checkout)/).click();
    return checkout;
  }
}
