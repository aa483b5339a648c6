import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
