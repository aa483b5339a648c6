import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionMenuSheet } from './ActionMenuSheet';
import { ConfirmationSheet } from './ConfirmationSheet';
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

  await waitFor(() => expect(screen.queryByText('Options')).toBeNull());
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
