import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonPanels } from '@/components/ui/SkeletonPanels';

export function OwnedProjectListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonPanels panelCount={4}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="45%" height={12} />
        <SkeletonBlock height={6} />
        <SkeletonBlock height={34} />
      </SkeletonPanels>
    </Skeleton>
  );
}
