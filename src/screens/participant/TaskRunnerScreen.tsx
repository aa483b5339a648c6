import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TaskRunnerScreen(): ReactElement {
  return <Text>TaskRunner</Text>;
}
