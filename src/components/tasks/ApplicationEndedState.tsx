import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ApplicationState } from '@/services/api/generated/types.gen';

interface ApplicationEndedStateProps {
  state: Exclude<ApplicationState, 'inProgress'>;
  onOpenMyWork: () => void;
}

const APPEARANCES = {
  expired: { icon: TimerOff, tone: 'warning' },
  withdrawn: { icon: Undo2, tone: 'accent' },
  submitted: { icon: Send, tone: 'success' },
} as const;

/** Replaces the Task Runner when its application can no longer be answered. */
export function ApplicationEndedState({ state, onOpenMyWork }: ApplicationEndedStateProps): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'ended' });
  const cause = state === 'approved' || state === 'rejected' ? 'submitted' : state;

  return (
    <EmptyState
      {...APPEARANCES[cause]}
      title={t(`${cause}Title`)}
      message={t(`${cause}Message`)}
      action={{ label: t('openMyWork'), onPress: onOpenMyWork }}
    />
  );
}
