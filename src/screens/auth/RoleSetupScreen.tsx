import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function RoleSetupScreen(): ReactElement {
  return <Text>RoleSetup</Text>;
}
