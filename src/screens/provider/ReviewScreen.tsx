import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ReviewScreen(): ReactElement {
  return <Text>Review</Text>;
}
