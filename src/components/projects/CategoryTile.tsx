import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { Category } from '@/services/api/generated/types.gen';

interface CategoryTileProps {
  category: Category;
}

const CATEGORY_ICONS = {
  academic: { icon: GraduationCap, tone: 'accent' },
  industry: { icon: Briefcase, tone: 'info' },
} as const;

export function CategoryTile({ category }: CategoryTileProps): ReactElement {
  return <IconTile {...CATEGORY_ICONS[category]} />;
}
