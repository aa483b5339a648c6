import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { PayoutAccountStatus } from '@/services/api/generated/types.gen';

export interface PayoutPromptProps {
  accountStatus: PayoutAccountStatus;
  onPress: () => void;
}

export function usePayoutPrompt(): PayoutPromptProps {
  const { payoutStatus } = useCurrentUser();
  const openDestination = useOpenDestination();
  return { accountStatus: payoutStatus, onPress: () => openDestination({ screen: 'Earnings' }) };
}
