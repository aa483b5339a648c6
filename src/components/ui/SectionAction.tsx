import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';

/** A text button for a `SectionLabel`. Its touch target overlaps the gaps around the label. */
export function SectionAction(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button variant="text" {...props} style={styles.action} />;
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.md },
});
