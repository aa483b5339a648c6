import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';

interface FailedPayoutLinkProps {
  onPress: () => void;
}

export function FailedPayoutLink({ onPress }: FailedPayoutLinkProps): ReactElement {
  const { t } = useTranslation('earnings');

  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon={CircleAlert} tone="danger" />}
        title={t('payouts.failedLinkTitle')}
        subtitle={t('payouts.failedLinkMessage')}
        trailing={<Icon icon={ArrowDown} size={16} tone="muted" />}
        showChevron={false}
        onPress={onPress}
      />
    </ListGroup>
  );
}
