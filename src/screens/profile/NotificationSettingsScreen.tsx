import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function NotificationSettingsScreen(): ReactElement {
  return <Text>NotificationSettings</Text>;
}
