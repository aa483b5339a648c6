import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function EarningsScreen(): ReactElement {
  return <Text>Earnings</Text>;
}
