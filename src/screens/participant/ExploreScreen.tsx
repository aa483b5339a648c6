import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ExploreScreen(): ReactElement {
  return <Text>Explore</Text>;
}
