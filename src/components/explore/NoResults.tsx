import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoResultsProps {
  isFiltered: boolean;
  isOffline: boolean;
  onClearFilters: () => void;
  onRefresh: () => void;
}

export function NoResults({
  isFiltered,
  isOffline,
  onClearFilters,
  onRefresh,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation('explore');
  const onlineMessage = isFiltered ? t('empty.filtered') : t('empty.unfiltered');
  const action = isFiltered
    ? { label: t('empty.clearFilters'), onPress: onClearFilters }
    : { label: t('empty.checkAgain'), onPress: onRefresh };

  return (
    <EmptyState
      icon={Search}
      title={t('empty.title')}
      message={isOffline ? t('empty.offline') : onlineMessage}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}
