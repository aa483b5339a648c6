import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonPanels } from '@/components/ui/SkeletonPanels';
import { spacing } from '@/theme/tokens';

export function ProjectListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonPanels panelCount={5}>
        <View style={styles.summary}>
          <SkeletonBlock width={40} height={40} radius={10} />
          <View style={styles.lines}>
            <SkeletonBlock height={16} />
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
          <SkeletonBlock width={56} height={22} />
        </View>
        <View style={styles.footer}>
          <SkeletonBlock width="48%" />
          <SkeletonBlock width={96} height={24} />
        </View>
      </SkeletonPanels>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
