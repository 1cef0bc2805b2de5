import { StyleSheet, View } from 'react-native';

import { radius } from '../../../theme';
import { Card, Skeleton, SkeletonGroup } from '../../../ui';

export function JourneySkeletons({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup accessibilityLabel="Finding journeys">
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.row}>
            <Skeleton width="48%" height={24} />
            <Skeleton width={56} height={24} />
          </View>
          <View style={styles.row}>
            <Skeleton width="32%" />
            <Skeleton width={40} />
          </View>
          <Skeleton width="44%" height={13} />
          <Skeleton width="40%" height={24} radius={radius.full} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
