import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsLargeText } from '../theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonRowsProps {
  rowCount?: number;
  /** The diameter of each row's leading icon, if it has one. */
  iconSize?: number;
  hasTrailing?: boolean;
  accessibilityLabel?: string;
}

export function SkeletonRows({
  rowCount = 4,
  iconSize,
  hasTrailing = true,
  accessibilityLabel,
}: SkeletonRowsProps) {
  const isLargeText = useIsLargeText();
  return (
    <SkeletonGroup accessibilityLabel={accessibilityLabel}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {iconSize !== undefined && !isLargeText && (
              <Skeleton width={iconSize} height={iconSize} radius={radius.full} />
            )}
            <View style={styles.text}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={15} />
              <Skeleton width="35%" height={11} />
            </View>
            {hasTrailing && <Skeleton width={52} height={20} radius={radius.full} />}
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
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xxs },
});
