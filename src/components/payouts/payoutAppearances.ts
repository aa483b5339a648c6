import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { type StatusBadgeProps } from '@/components/ui/StatusBadge';
import type { PayoutStatus } from '@/services/api/generated/types.gen';

export const PAYOUT_APPEARANCES: Record<PayoutStatus, Omit<StatusBadgeProps, 'label'>> = {
  paid: { tone: 'success', icon: Check },
  pending: { tone: 'warning', icon: Hourglass },
  failed: { tone: 'danger', icon: CircleAlert },
};
