import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProjectsScreen(): ReactElement {
  return <Text>Projects</Text>;
}
