import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Explore</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Back to Tuppence' }));

  expect(await screen.findByText('Explore')).toBeOnTheScreen();
});
