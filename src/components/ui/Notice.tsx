import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/theme/textStyles';
import { radii, sizes, spacing } from '@/theme/tokens';
import { getToneBackground, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  /** A bold line above the message. */
  title?: string;
  /** Bold words at the start of the message. */
  prefix?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  prefix,
  tone = 'muted',
  icon = tone === 'danger' || tone === 'warning' ? CircleAlert : Info,
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = getToneBackground(usePalette(), tone);
  const boldProps = { variant: 'note', tone, style: styles.bold } as const;
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} />
      <View aria-live="polite" style={styles.content}>
        {title !== undefined && <AppText {...boldProps}>{title}</AppText>}
        <AppText variant="note" tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
          {prefix !== undefined && <AppText {...boldProps}>{`${prefix} `}</AppText>}
          {message}
        </AppText>
        {action && (
          <AppPressable onPress={action.onPress} style={styles.action}>
            <AppText variant="note" tone={tone} style={[styles.bold, styles.actionLabel]}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.panel },
  content: { flex: 1 },
  bold: { fontFamily: fontFamilies.bold },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.minimumTouchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
