import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ProjectEditorScreen(): ReactElement {
  return <Text>ProjectEditor</Text>;
}
