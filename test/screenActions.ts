import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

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

/** Sends the app to the background and brings it back, which refetches what is on screen. */
export async function returnToApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

export function waitForRoute(app, name) {
  return waitFor(() => expect(app.getCurrentRoute().name).toBe(name));
}

// Not `toBeNull`: each failed attempt would print the element's whole fiber tree.
export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
