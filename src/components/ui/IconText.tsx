import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface IconTextProps {
  icon: IconComponent;
  text: string;
  tone?: Tone;
}

export function IconText({ icon, text, tone = 'muted' }: IconTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon icon={icon} size={15} tone={tone} />
      </View>
      <AppText variant="secondary" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.xs, flexShrink: 1 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
