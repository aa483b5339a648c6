import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { useVideoPlayer } from 'expo-video';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function openHelp(options) {
  return renderApp({ api: new FakeApi(), route: { screen: 'Help' }, ...options });
}

function getPlayer() {
  return useVideoPlayer.mock.results.at(-1).value;
}

async function emitStatus(status) {
  await act(async () => getPlayer().emit('statusChange', { status }));
}

describe('video', () => {
  test('plays once it has loaded', async () => {
    await openHelp();

    await emitStatus('readyToPlay');

    expect(getPlayer().play).toHaveBeenCalledTimes(1);
  });

  test('shows the retry message after a load failure', async () => {
    await openHelp();

    await emitStatus('error');

    expect(screen.getByText('The video didn’t load')).toBeOnTheScreen();
  });

  test('shows the retry message when it runs out of data offline', async () => {
    const app = await openHelp();
    await emitStatus('readyToPlay');
    await app.setOnline(false);

    await emitStatus('loading');

    expect(await screen.findByText('The video didn’t load')).toBeOnTheScreen();
  });

  test('plays after Retry', async () => {
    await openHelp();
    await emitStatus('error');

    await pressButton('Retry');
    await emitStatus('readyToPlay');

    expect(getPlayer().play).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('The video didn’t load')).toBeNull();
  });
});

test('opens on the provider’s questions for a provider', async () => {
  const api = new FakeApi();

  await openHelp({ api, user: api.addProvider() });

  expect(screen.getByText('What does a project cost?')).toBeOnTheScreen();
});

test('expands an answer', async () => {
  await openHelp();

  await pressButton('Does it cost anything?');

  expect(screen.getByText(/You keep the whole reward/)).toBeOnTheScreen();
});

test('opens a message to support', async () => {
  await openHelp();

  await fireEventAsync.press(await screen.findByText('support@tuppence.example'));

  expect(openURL).toHaveBeenCalledWith('mailto:support@tuppence.example?subject=Help%20with%20Tuppence');
});

test('gives the support address when the phone has no mail app', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler for mailto'));
  await openHelp();

  await fireEventAsync.press(await screen.findByText('support@tuppence.example'));

  expect(await screen.findByText('No mail app found. Write to support@tuppence.example.')).toBeOnTheScreen();
});
