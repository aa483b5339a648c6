import type { ReactElement } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii } from '@/theme/tokens';

export function OwnedProjectSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="85%" height={26} />
      <SkeletonBlock width="55%" height={20} />
      <SkeletonBlock height={44} radius={radii.control} />
      <Panel>
        <SkeletonBlock height={6} />
        <SkeletonBlock height={34} />
      </Panel>
      <SkeletonRows rowCount={4} showTile={false} />
    </Skeleton>
  );
}
