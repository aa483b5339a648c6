import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('ignores a press while busy', () => {
  const onPress = jest.fn();
  render(<Button busy label="Apply" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(onPress).not.toHaveBeenCalled();
});
