import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/tokens';

interface StepIntroProps {
  title: string;
  description: ReactNode;
}

export function StepIntro({ title, description }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="titleLarge" role="heading">
        {title}
      </AppText>
      <AppText tone="muted">{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.md },
});
