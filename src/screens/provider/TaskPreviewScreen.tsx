import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TaskPreviewScreen(): ReactElement {
  return <Text>TaskPreview</Text>;
}
