import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { PagedQuery } from '@/hooks/api/usePagedQuery';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { HiddenProvider, HiddenProviderPage } from '@/services/api/generated/types.gen';

interface HiddenProviderListProps {
  providers: PagedQuery<HiddenProviderPage>;
  busyProviderId: string | undefined;
  disabled: boolean;
  onUnhide: (provider: HiddenProvider) => void;
}

export function HiddenProviderList({
  providers: { query, items },
  busyProviderId,
  disabled,
  onUnhide,
}: HiddenProviderListProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);

  if (items === undefined) {
    const retryAction = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
    return query.isError ? (
      <Notice tone="warning" message={getErrorMessage(query.error)} action={retryAction} />
    ) : (
      <Skeleton>
        <SkeletonRows rowCount={1} showTile={false} />
      </Skeleton>
    );
  }

  return (
    <ListGroup>
      {items.length === 0 && (
        <ListItem
          icon={EyeOff}
          title={t('account.hiddenProviders.emptyTitle')}
          subtitle={t('account.hiddenProviders.emptyMessage')}
        />
      )}
      {items.map((provider) => (
        <ListItem
          key={provider.id}
          icon={EyeOff}
          title={provider.displayName}
          titleLines={2}
          trailing={
            <Button
              variant="text"
              label={t('account.hiddenProviders.unhide')}
              aria-label={t('account.hiddenProviders.unhideNamed', { name: provider.displayName })}
              busy={provider.id === busyProviderId}
              disabled={disabled}
              onPress={() => onUnhide(provider)}
            />
          }
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('account.hiddenProviders.showMore')}
          busy={query.isFetchingNextPage}
          disabled={disabled}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ListGroup>
  );
}
