import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function EmailEntryScreen(): ReactElement {
  return <Text>EmailEntry</Text>;
}
