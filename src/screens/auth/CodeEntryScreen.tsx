import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function CodeEntryScreen(): ReactElement {
  return <Text>CodeEntry</Text>;
}
