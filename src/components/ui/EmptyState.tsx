import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { BubbleIllustration } from './BubbleIllustration';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

const MIN_REGULAR_HEIGHT = 640;

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={styles.container}>
      <View style={isShortScreen && styles.smallIllustration}>
        <BubbleIllustration icon={icon} tone={tone} />
      </View>
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  // Keeps the action in view on a small phone.
  smallIllustration: { marginVertical: -spacing.xxxl, transform: [{ scale: 0.62 }] },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
