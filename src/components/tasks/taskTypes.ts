import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hash from 'lucide-react-native/icons/hash';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';

import type { IconComponent } from '@/components/ui/Icon';
import { i18n } from '@/i18n/i18n';
import type { TaskType } from '@/services/api/generated/types.gen';

export const TASK_TYPE_ICONS: Record<TaskType, IconComponent> = {
  singleChoice: CircleDot,
  multiChoice: SquareCheck,
  shortText: Type,
  longText: TextAlignStart,
  rating: Star,
  number: Hash,
};

export function getTaskTypeLabel(type: TaskType): string {
  return i18n.t(`tasks:types.${type}`);
}
