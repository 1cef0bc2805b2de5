import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonRowsProps {
  rowCount?: number;
  accessibilityLabel?: string;
}

export function SkeletonRows({ rowCount = 4, accessibilityLabel }: SkeletonRowsProps) {
  return (
    <SkeletonGroup accessibilityLabel={accessibilityLabel}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.text}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={15} />
              <Skeleton width="35%" height={11} />
            </View>
            <Skeleton width={52} height={20} radius={radius.full} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  text: { flex: 1, gap: spacing.sm },
});
