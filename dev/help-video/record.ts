import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Browser, chromium } from '@playwright/test';

import help from '@/i18n/en/help.json';
import { listPayouts, retryPayout } from '@/services/api/generated/sdk.gen';

import { browserOptions } from '../../e2e/support/browserOptions';
import { exportPreview } from '../../e2e/support/exportPreview';
import { Mailbox } from '../../e2e/support/Mailbox';
import { MarketplaceApi, type TestUser } from '../../e2e/support/MarketplaceApi';
import { openApp } from '../../e2e/support/openApp';
import { PaymentControls } from '../../e2e/support/PaymentControls';
import { type Environment, startEnvironment } from '../../e2e/support/startEnvironment';
import { ROOT_DIRECTORY } from '../processes/rootDirectory';
import { emulatePhone } from '../screenshots/phones';
import { recordParticipantChapter, recordProviderChapter } from './chapters';
import { encodeVideo, extractPoster } from './encodeVideo';
import { APP_VIEWPORT, type VideoFrame, VideoRecorder } from './VideoRecorder';

const VIDEO_FILE = path.join(ROOT_DIRECTORY, 'server/assets/help-video.mp4');
const POSTER_FILE = path.join(ROOT_DIRECTORY, 'assets/help-poster.jpg');
const COFFEE_PROJECT_PROVIDER = 'research@ember-roasters.test';

/** The seed leaves a failed payout, whose warning would distract from the video's story. */
async function retryFailedPayouts({ client }: TestUser): Promise<void> {
  const { items } = (await listPayouts({ client })).data;
  for (const { id, status } of items) {
    if (status === 'failed') await retryPayout({ client, path: { id } });
  }
}

async function recordFrames(
  browser: Browser,
  environment: Environment,
  outputDirectory: string,
): Promise<VideoFrame[]> {
  const { apiUrl, testLogins } = environment;
  const api = new MarketplaceApi(
    apiUrl,
    new Mailbox(environment.mailboxUrl),
    new PaymentControls(environment.paymentServiceUrl),
  );
  const appPage = await browser.newPage({
    baseURL: environment.previewUrl,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    locale: browserOptions.locale,
  });
  const session = await appPage.context().newCDPSession(appPage);
  await emulatePhone(appPage, session, { viewport: APP_VIEWPORT, insets: { top: 8, bottom: 4 } });
  const stagePage = await browser.newPage({ viewport: { width: 720, height: 900 } });
  await stagePage.goto(pathToFileURL(path.join(__dirname, 'stage.html')).href);
  const recorder = new VideoRecorder(appPage, stagePage, help.video.transcript, outputDirectory);

  await recorder.showTitleCard(3);
  const participant = await api.signIn(testLogins.participant);
  await retryFailedPayouts(participant);
  await openApp(appPage, apiUrl, participant);
  await recordParticipantChapter(recorder, participant, await api.signIn(COFFEE_PROJECT_PROVIDER));
  await openApp(appPage, apiUrl, await api.signIn(testLogins.provider));
  await recordProviderChapter(recorder);
  await recorder.showTitleCard(1.5);

  const unusedLineCount = recorder.countUnusedLines();
  if (unusedLineCount > 0)
    throw new Error(`The video omits transcript lines: unusedLineCount=${unusedLineCount}`);
  return recorder.frames;
}

async function recordHelpVideo(): Promise<void> {
  const [{ environment, stop }] = await Promise.all([startEnvironment('seeded'), exportPreview()]);
  const browser = await chromium.launch(browserOptions.launchOptions);
  const frameDirectory = await mkdtemp(path.join(tmpdir(), 'tuppence-video-'));
  try {
    const frames = await recordFrames(browser, environment, frameDirectory);
    encodeVideo(frames, path.join(frameDirectory, 'frames.txt'), VIDEO_FILE);
    extractPoster(VIDEO_FILE, POSTER_FILE);
    console.info(`Wrote ${VIDEO_FILE} and ${POSTER_FILE}`);
  } finally {
    await Promise.all([browser.close(), stop(), rm(frameDirectory, { recursive: true })]);
  }
}

void recordHelpVideo();
