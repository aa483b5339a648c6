import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface EmptyQueueProps {
  isFiltered: boolean;
  onShowAll: () => void;
}

export function EmptyQueue({ isFiltered, onShowAll }: EmptyQueueProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <EmptyState
      icon={Inbox}
      title={t('queue.emptyTitle')}
      message={t(isFiltered ? 'queue.emptyProjectMessage' : 'queue.emptyMessage')}
      action={
        isFiltered ? { variant: 'secondary', label: t('queue.showAll'), onPress: onShowAll } : undefined
      }
    />
  );
}
