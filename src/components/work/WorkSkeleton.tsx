import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonPanels } from '@/components/ui/SkeletonPanels';
import { radii, spacing } from '@/theme/tokens';

export function WorkSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={110} height={12} />
      <SkeletonPanels panelCount={4}>
        <View style={styles.heading}>
          <SkeletonBlock width={40} height={40} radius={radii.control} />
          <View style={styles.titles}>
            <SkeletonBlock />
            <SkeletonBlock width="50%" />
          </View>
          <SkeletonBlock width={48} height={18} />
        </View>
        <SkeletonBlock width="60%" height={22} />
      </SkeletonPanels>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
