import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii } from '@/theme/tokens';

export function TaskRunnerSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={4} />
      <SkeletonBlock height={24} width="90%" />
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock width="40%" />
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} height={56} radius={radii.panel} />
      ))}
    </Skeleton>
  );
}
