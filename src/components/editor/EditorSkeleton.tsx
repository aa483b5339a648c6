import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, sizes } from '@/theme/tokens';

const FIELD_HEIGHTS = [sizes.input, 112, sizes.input, sizes.input, sizes.input];

export function EditorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.minimumTouchTarget} radius={radii.control} />
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={84} height={12} />
          <SkeletonBlock height={height} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingTop: 2 },
});
