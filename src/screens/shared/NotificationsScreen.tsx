import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function NotificationsScreen(): ReactElement {
  return <Text>Notifications</Text>;
}
