import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import type { PayoutPromptProps } from '@/hooks/payouts/usePayoutPrompt';

/** A link to payout set-up for a participant who has no active account. */
export function PayoutPrompt({ accountStatus, onPress }: PayoutPromptProps): ReactElement | null {
  const { t } = useTranslation('earnings');
  if (accountStatus === 'active') return null;

  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon={Landmark} tone="warning" />}
        title={t(`prompt.${accountStatus}`)}
        subtitle={t('prompt.message')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
