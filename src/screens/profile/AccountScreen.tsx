import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function AccountScreen(): ReactElement {
  return <Text>Account</Text>;
}
