import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TextAnswersScreen(): ReactElement {
  return <Text>TextAnswers</Text>;
}
