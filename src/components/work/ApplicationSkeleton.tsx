import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii } from '@/theme/tokens';

export function ApplicationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="85%" height={24} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={68} radius={radii.panel} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
