import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function WelcomeScreen(): ReactElement {
  return <Text>Welcome</Text>;
}
