import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/theme/tokens';

export function WorkSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={110} height={12} />
      {Array.from({ length: 4 }, (_, index) => (
        <Panel key={index}>
          <View style={styles.heading}>
            <SkeletonBlock width={40} height={40} radius={radii.control} />
            <View style={styles.titles}>
              <SkeletonBlock />
              <SkeletonBlock width="50%" />
            </View>
            <SkeletonBlock width={48} height={18} />
          </View>
          <SkeletonBlock width="60%" height={22} />
        </Panel>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
