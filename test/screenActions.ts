import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

// Each action waits for its element, and then for the promises and renders that it causes.

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeInto(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(app, name) {
  return waitFor(() => expect(app.getCurrentRoute().name).toBe(name));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
