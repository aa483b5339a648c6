import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radii, spacing } from '@/theme/tokens';

const COLUMN_HEIGHTS = [24, 44, 18, 52, 76, 64];

export function EarningsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Panel style={styles.totals}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="50%" height={48} />
        <View style={[styles.row, styles.stats]}>
          <SkeletonBlock width="24%" height={36} />
          <SkeletonBlock width="24%" height={36} />
          <SkeletonBlock width="24%" height={36} />
        </View>
      </Panel>
      <SkeletonRows rowCount={1} />
      <Panel>
        <SkeletonBlock width="35%" />
        <View style={styles.row}>
          {COLUMN_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} width="14%" height={height} />
          ))}
        </View>
      </Panel>
      <SkeletonRows rowCount={2} showTile={false} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.xl, borderRadius: radii.highlightPanel },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  stats: { marginTop: spacing.md },
});
