import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function HelpScreen(): ReactElement {
  return <Text>Help</Text>;
}
