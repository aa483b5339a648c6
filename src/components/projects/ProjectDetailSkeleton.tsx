import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii } from '@/theme/tokens';

interface ProjectDetailSkeletonProps {
  showOverview: boolean;
}

export function ProjectDetailSkeleton({ showOverview }: ProjectDetailSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {showOverview && (
        <>
          <SkeletonBlock width="36%" height={12} />
          <SkeletonBlock width="85%" height={26} />
          <SkeletonBlock height={148} radius={radii.highlightPanel} />
        </>
      )}
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="55%" />
      <SkeletonRows rowCount={2} showTile={false} />
      <SkeletonRows rowCount={1} />
    </Skeleton>
  );
}
