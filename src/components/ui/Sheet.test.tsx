import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { ActionMenuSheet } from './ActionMenuSheet';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';
import { UiProvider } from './UiProvider';

function MenuWithConfirmation() {
  const [isMenuOpen, setIsMenuOpen] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionMenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Options"
        actions={[{ label: 'Delete', icon: Trash, onPress: () => setIsConfirming(true) }]}
      />
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this draft?"
        confirmLabel="Delete draft"
        onConfirm={jest.fn()}
      />
    </>
  );
}

test('closes on Android back', async () => {
  render(<MenuWithConfirmation />, { wrapper: UiProvider });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(screen.queryByText('Options')).not.toBeOnTheScreen());
});

test('presents a sibling sheet only after the open one has left', async () => {
  render(<MenuWithConfirmation />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await screen.findByText('Delete this draft?');
  expect(screen.queryByText('Options')).toBeNull();
});

test('keeps a busy confirmation open', () => {
  const onClose = jest.fn();
  render(
    <ConfirmationSheet
      visible
      busy
      onClose={onClose}
      title="Pay $21.00?"
      confirmLabel="Pay"
      onConfirm={jest.fn()}
    />,
    { wrapper: UiProvider },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

describe('on iOS, which dismisses a modal asynchronously', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  function getModal(title) {
    return screen.UNSAFE_getAllByType(Modal).find(({ props }) => props['aria-label'] === title);
  }

  function NestedSheets({ visible }) {
    return (
      <Sheet visible={visible} onClose={jest.fn()} title="Task">
        <Sheet visible onClose={jest.fn()} title="Discard changes?" />
      </Sheet>
    );
  }

  test('runs a menu action only after the dismissal has finished', async () => {
    render(<MenuWithConfirmation />, { wrapper: UiProvider });
    fireEvent(getModal('Options'), 'show');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await waitFor(() => expect(getModal('Options').props.visible).toBe(false));
    expect(screen.queryByText('Delete this draft?')).toBeNull();

    act(() => getModal('Options').props.onDismiss());

    expect(await screen.findByText('Delete this draft?')).toBeOnTheScreen();
  });

  test('dismisses a nested sheet before its parent', async () => {
    render(<NestedSheets visible />, { wrapper: UiProvider });
    fireEvent(getModal('Discard changes?'), 'show');
    screen.rerender(<NestedSheets visible={false} />);
    await waitFor(() => expect(getModal('Discard changes?').props.visible).toBe(false));
    expect(getModal('Task').props.visible).toBe(true);

    act(() => getModal('Discard changes?').props.onDismiss());

    await waitFor(() => expect(screen.queryByText('Task')).not.toBeOnTheScreen());
  });
});
