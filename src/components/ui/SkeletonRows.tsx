import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ListGroup } from './ListGroup';
import { SkeletonBlock } from './SkeletonBlock';

interface SkeletonRowsProps {
  rowCount: number;
  showTile?: boolean;
}

/** The shape of a `ListGroup` of two-line items. */
export function SkeletonRows({ rowCount, showTile = true }: SkeletonRowsProps): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {showTile && <SkeletonBlock width={40} height={40} radius={10} />}
          <View style={styles.lines}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
