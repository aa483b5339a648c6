import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { ProjectState } from '@/services/api/generated/types.gen';

const STATE_APPEARANCES = {
  draft: { tone: 'muted', icon: Pencil },
  published: { tone: 'success', icon: Radio },
  closed: { tone: 'info', icon: Flag },
} as const;

interface ProjectStateBadgeProps {
  state: ProjectState;
}

export function ProjectStateBadge({ state }: ProjectStateBadgeProps): ReactElement {
  const { t } = useTranslation('provider');
  return <StatusBadge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
