import Banknote from 'lucide-react-native/icons/banknote';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { Notification, NotificationType } from '@/services/api/generated/types.gen';
import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { formatDateTime } from '@/utils/formatDate';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

const TILE_BY_TYPE: Record<NotificationType, ComponentProps<typeof IconTile>> = {
  applicationApproved: { icon: CircleCheck, tone: 'success' },
  applicationRejected: { icon: CircleX, tone: 'danger' },
  applicationExpired: { icon: TimerOff, tone: 'muted' },
  payoutPaid: { icon: Banknote, tone: 'success' },
  payoutFailed: { icon: CircleAlert, tone: 'danger' },
  payoutAccountNeeded: { icon: Landmark, tone: 'warning' },
  submissionReceived: { icon: Inbox, tone: 'accent' },
  projectClosed: { icon: Lock, tone: 'muted' },
  refundIssued: { icon: Undo2, tone: 'info' },
};

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const palette = usePalette();
  const { type, title, body, isRead } = notification;
  const time = formatDateTime(notification.createdAt);

  return (
    <AppPressable
      aria-label={t(isRead ? 'list.description' : 'list.unreadDescription', { title, body, time })}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...TILE_BY_TYPE[type]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" tone={isRead ? 'muted' : 'default'} style={styles.title}>
            {title}
          </AppText>
          {!isRead && <View style={[styles.unreadDot, { backgroundColor: palette.accent }]} />}
        </View>
        <AppText variant="note" tone="muted">
          {body}
        </AppText>
        <AppText variant="mono" tone={isRead ? 'muted' : 'accent'} style={styles.time}>
          {time}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, marginTop: spacing.sm, borderRadius: radii.pill },
  time: { marginTop: spacing.xs },
});
