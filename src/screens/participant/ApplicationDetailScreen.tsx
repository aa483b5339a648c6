import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ApplicationDetailScreen(): ReactElement {
  return <Text>ApplicationDetail</Text>;
}
