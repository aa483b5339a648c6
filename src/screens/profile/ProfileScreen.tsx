import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProfileScreen(): ReactElement {
  return <Text>Profile</Text>;
}
