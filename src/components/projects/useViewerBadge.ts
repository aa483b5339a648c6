import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { StatusBadgeProps } from '@/components/ui/StatusBadge';
import type { ProjectSummary } from '@/services/api/generated/types.gen';

const BADGE_STYLES = {
  eligible: { icon: CircleCheck, tone: 'success' },
  notEligible: { icon: CircleMinus, tone: 'muted' },
  own: { icon: Megaphone, tone: 'info' },
  inProgress: { icon: Pencil, tone: 'accent' },
  submitted: { icon: Hourglass, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  expired: { icon: CircleMinus, tone: 'muted' },
  withdrawn: { icon: CircleMinus, tone: 'muted' },
} as const;

/** True when adding profile attributes is all that could stand between the viewer and Apply. */
export function shouldCompleteProfile(project: ProjectSummary): boolean {
  return project.needsProfile && !project.isOwn && project.applicationState === null;
}

/** The badge for the viewer's relation to a project: owner, applicant, eligible or not. */
export function useViewerBadge(project: ProjectSummary): StatusBadgeProps {
  const { t } = useTranslation('project');
  if (shouldCompleteProfile(project)) {
    return { icon: CircleQuestionMark, tone: 'warning', label: t('badges.notEligible') };
  }
  const eligibility = project.eligible ? 'eligible' : 'notEligible';
  const relation = project.isOwn ? 'own' : (project.applicationState ?? eligibility);
  return { ...BADGE_STYLES[relation], label: t(`badges.${relation}`) };
}
