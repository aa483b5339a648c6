import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';

import type { StatusBadgeProps } from '@/components/ui/StatusBadge';
import { i18n } from '@/i18n/i18n';
import type { ProjectSummary } from '@/services/api/generated/types.gen';

const APPEARANCES = {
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

/** True when the viewer's only failing conditions are missing profile attributes. */
export function shouldCompleteProfile(project: ProjectSummary): boolean {
  return project.needsProfile && !project.isOwn && project.applicationState === null;
}

/** The badge for the viewer's relation to a project: owner, applicant, eligible or not. */
export function getViewerBadge(project: ProjectSummary): StatusBadgeProps {
  if (shouldCompleteProfile(project)) {
    return { icon: CircleQuestionMark, tone: 'warning', label: i18n.t('project:badges.notEligible') };
  }
  const eligibility = project.eligible ? 'eligible' : 'notEligible';
  const relation = project.isOwn ? 'own' : (project.applicationState ?? eligibility);
  return { ...APPEARANCES[relation], label: i18n.t(`project:badges.${relation}`) };
}
