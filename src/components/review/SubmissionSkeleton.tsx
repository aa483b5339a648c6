import type { ReactElement } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

export function SubmissionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock width="80%" />
      <Panel>
        <SkeletonBlock height={32} />
      </Panel>
      <SkeletonRows rowCount={5} showTile={false} />
    </Skeleton>
  );
}
