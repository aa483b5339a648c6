import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

export const APP_VIEWPORT = { width: 375, height: 540 };

const SETTLE_DELAY_MS = 500;
const SCROLL_STEP_PIXELS = 24;

export interface VideoFrame {
  file: string;
  seconds: number;
}

interface FrameContent {
  text: string;
  /** A data URL of the app's screen. A title card has none. */
  screenUrl?: string;
  /** Fractions of the screen's width and height. */
  touchPoint?: { x: number; y: number };
}

/**
 * Records the app one still frame at a time, so that the video's timing does not depend on the
 * machine's speed. Each title card and caption takes the next line of `transcript`.
 */
export class VideoRecorder {
  readonly frames: VideoFrame[] = [];
  private lineIndex = -1;

  constructor(
    readonly appPage: Page,
    private readonly stagePage: Page,
    private readonly transcript: string[],
    private readonly outputDirectory: string,
  ) {}

  countUnusedLines(): number {
    return this.transcript.length - this.lineIndex - 1;
  }

  async showTitleCard(seconds: number): Promise<void> {
    this.lineIndex += 1;
    await this.addFrame({ text: this.getCurrentLine() }, seconds);
  }

  /** Shows the next caption over the current screen. */
  async showCaption(seconds: number): Promise<void> {
    this.lineIndex += 1;
    await this.holdScreen(seconds);
  }

  async holdScreen(seconds: number): Promise<void> {
    await this.appPage.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
    await this.appPage.waitForTimeout(SETTLE_DELAY_MS);
    await this.captureScreen(seconds);
  }

  /** Marks the touch, presses `target`, and holds the result for `seconds`. */
  async tapElement(target: Locator, seconds = 0.5): Promise<void> {
    await target.click({ trial: true });
    const box = await target.boundingBox();
    if (!box) throw new Error(`The element has no bounding box: target=${target.toString()}`);
    await this.captureScreen(0.3, {
      x: (box.x + box.width / 2) / APP_VIEWPORT.width,
      y: (box.y + box.height / 2) / APP_VIEWPORT.height,
    });
    await target.click();
    if (seconds > 0) await this.holdScreen(seconds);
  }

  async typeText(field: Locator, text: string, seconds = 0.4): Promise<void> {
    await field.clear();
    for (const character of text) {
      await field.pressSequentially(character);
      await this.captureScreen(0.05);
    }
    await this.holdScreen(seconds);
  }

  async scrollDown(pixels: number, seconds: number): Promise<void> {
    await this.appPage.mouse.move(APP_VIEWPORT.width / 2, APP_VIEWPORT.height / 2);
    for (let offset = 0; offset < pixels; offset += SCROLL_STEP_PIXELS) {
      await this.appPage.mouse.wheel(0, SCROLL_STEP_PIXELS);
      await this.captureScreen(0.04);
    }
    await this.holdScreen(seconds);
  }

  private getCurrentLine(): string {
    const line = this.transcript[this.lineIndex];
    if (line === undefined) throw new Error(`The transcript has no line at index=${this.lineIndex}`);
    return line;
  }

  private async captureScreen(seconds: number, touchPoint?: FrameContent['touchPoint']): Promise<void> {
    const screenUrl = `data:image/png;base64,${(await this.appPage.screenshot()).toString('base64')}`;
    await this.addFrame({ text: this.getCurrentLine(), screenUrl, touchPoint }, seconds);
  }

  private async addFrame({ text, screenUrl, touchPoint }: FrameContent, seconds: number): Promise<void> {
    const touchStyle = touchPoint
      ? `left: ${touchPoint.x * 100}%; top: ${touchPoint.y * 100}%`
      : 'display: none';
    await this.stagePage.evaluate(
      async (content) => {
        document.body.className = content.screenUrl ? '' : 'title';
        document.querySelector('#text')?.replaceChildren(content.text);
        document.querySelector('#touch')?.setAttribute('style', content.touchStyle);
        const screen = document.querySelector<HTMLImageElement>('#screen');
        if (screen && content.screenUrl) {
          screen.src = content.screenUrl;
          await screen.decode();
        }
      },
      { text, screenUrl, touchStyle },
    );

    const file = path.join(this.outputDirectory, `${this.frames.length}.png`);
    await this.stagePage.screenshot({ path: file });
    this.frames.push({ file, seconds });
  }
}
