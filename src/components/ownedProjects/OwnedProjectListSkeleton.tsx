import type { ReactElement } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

const ROW_COUNT = 4;

export function OwnedProjectListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Panel key={index}>
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="45%" height={12} />
          <SkeletonBlock height={6} />
          <SkeletonBlock height={34} />
        </Panel>
      ))}
    </Skeleton>
  );
}
