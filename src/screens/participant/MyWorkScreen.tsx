import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function MyWorkScreen(): ReactElement {
  return <Text>MyWork</Text>;
}
