import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function OwnedProjectScreen(): ReactElement {
  return <Text>OwnedProject</Text>;
}
