import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeInto } from '../../../test/screenActions';

async function submitEmail(email) {
  await pressButton('Continue with email');
  await typeInto('Email address', email);
  await pressButton('Send code');
}

async function openCodeEntry(api) {
  const app = await renderApp({ api });
  await submitEmail('maya@example.com');
  await screen.findByText('Check your email');
  return app;
}

async function enterCode(text) {
  await typeInto('6-digit code', text);
}

function advanceClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
}

describe('email entry', () => {
  test('requests a code for the trimmed, lower-cased address', async () => {
    const api = new FakeApi();
    await renderApp({ api });

    await submitEmail('  Maya@Example.com ');

    expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
    expect(api.network.getRequests('requestSignInCode')[0].body).toEqual({ email: 'maya@example.com' });
  });

  test('explains a malformed address', async () => {
    await renderApp({ api: new FakeApi() });

    await submitEmail('maya.example.com');

    expect(await screen.findByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
  });

  test('shows the server’s message for a refused request', async () => {
    const api = new FakeApi();
    api.network.failNextRequest('requestSignInCode', { code: 'RATE_LIMITED', message: 'Too many codes.' });
    await renderApp({ api });

    await submitEmail('maya@example.com');

    expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
  });

  test('disables Send code while offline', async () => {
    await renderApp({ api: new FakeApi(), isOnline: false, route: { screen: 'EmailEntry' } });

    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('code entry', () => {
  test('leads a new account to Role Setup', async () => {
    await openCodeEntry(new FakeApi());

    await enterCode('123456');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
  });

  test('leads a provider to the provider tabs', async () => {
    const api = new FakeApi();
    api.addProvider({ email: 'maya@example.com' });
    await openCodeEntry(api);

    await enterCode('123456');

    expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
  });

  test('clears a wrong code and says so', async () => {
    await openCodeEntry(new FakeApi());

    await enterCode('000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('retries the same code after a timeout', async () => {
    const api = new FakeApi();
    api.network.failNextRequest('signIn', 'timeout');
    await openCodeEntry(api);
    await enterCode('123456');

    await pressButton('Retry');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
  });

  test('counts down before a code can be sent again', async () => {
    await openCodeEntry(new FakeApi());

    expect(screen.getByText(/^Resend in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('sends a new code once 30 seconds have passed', async () => {
    const api = new FakeApi();
    const app = await openCodeEntry(api);
    advanceClock(30_000);
    await app.restartApp();

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
    expect(api.network.getRequests('requestSignInCode')).toHaveLength(2);
  });

  test.each(['CODE_EXPIRED', 'CODE_LOCKED'])('offers a new code at once after %s', async (code) => {
    const api = new FakeApi();
    api.network.failNextRequest('signIn', { code });
    await openCodeEntry(api);

    await enterCode('123456');

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('is still open after the app restarts', async () => {
    const app = await openCodeEntry(new FakeApi());

    await app.restartApp();

    expect(app.getCurrentRoute().name).toBe('CodeEntry');
  });

  test('gives way to Welcome when the app restarts after the code’s 10 minutes', async () => {
    const app = await openCodeEntry(new FakeApi());
    advanceClock(600_000);

    await app.restartApp();

    expect(app.getCurrentRoute().name).toBe('Welcome');
  });
});
