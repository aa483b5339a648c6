import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToast } from '@/components/ui/useToast';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useBadgeCounts } from '@/hooks/notifications/useBadgeCounts';
import { useMarkNotificationsRead } from '@/hooks/notifications/useMarkNotificationsRead';
import { useNotificationList } from '@/hooks/notifications/useNotificationList';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/apiErrors';

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { query, items } = useNotificationList();
  const { unreadNotificationCount } = useBadgeCounts();
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationsRead();
  // The count covers pages that are not loaded, and the list can be newer than the count.
  const hasUnread = unreadNotificationCount > 0 || Boolean(items?.some(({ isRead }) => !isRead));

  function markAllRead(): void {
    markRead.mutate(
      {},
      { onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }) },
    );
  }

  const listHeader = (
    <>
      {!isOnline && <OfflineBanner />}
      <SectionLabel
        label={t(hasUnread ? 'list.hasUnread' : 'list.allRead')}
        trailing={
          <Button
            variant="text"
            icon={CheckCheck}
            label={t('list.markAllRead')}
            busy={markRead.isPending}
            disabled={!hasUnread || !isOnline}
            onPress={markAllRead}
          />
        }
      />
    </>
  );

  return (
    <ScreenLayout
      scroll={false}
      header={
        <StackHeader
          title={t('title')}
          onBack={() => navigation.goBack()}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        layout="grouped"
        query={query}
        items={items}
        header={Boolean(items?.length) && listHeader}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item, index }) => (
          <ListGroupRow isFirst={index === 0} isLast={item === items?.at(-1)}>
            <NotificationRow notification={item} onPress={() => openNotification(item)} />
          </ListGroupRow>
        )}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={7} />
          </Skeleton>
        }
        empty={<EmptyState icon={Bell} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />}
      />
    </ScreenLayout>
  );
}
