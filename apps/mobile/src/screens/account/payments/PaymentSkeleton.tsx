import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../theme';
import { Skeleton, SkeletonGroup } from '../../../ui';

export function PaymentSkeleton() {
  return (
    <SkeletonGroup accessibilityLabel="Checking your payment" style={styles.skeleton}>
      <Skeleton width={96} height={96} radius={radius.full} />
      <Skeleton width="45%" height={24} />
      <Skeleton width="70%" />
      <Skeleton height={148} radius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.xl },
});
