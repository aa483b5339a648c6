import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SubmissionScreen(): ReactElement {
  return <Text>Submission</Text>;
}
