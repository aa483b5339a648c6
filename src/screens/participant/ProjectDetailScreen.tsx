import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProjectDetailScreen(): ReactElement {
  return <Text>ProjectDetail</Text>;
}
