import { isRideLeg, MODE_NAMES, type RouteLeg } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '../../../components/LineBadge';
import { ModeIcon } from '../../../components/ModeIcon';
import { spacing } from '../../../theme';
import { Icon, Text, WrapRow } from '../../../ui';

/** A shorter walk has no badge, which keeps most journeys on one line. */
const MIN_BADGE_WALK_MIN = 3;

/** Decorative: the enclosing card speaks `describeLegs(legs)`. */
export function LegBadges({ legs }: { legs: RouteLeg[] }) {
  const isSingleLeg = legs.length === 1;
  const visibleLegs = legs.filter(
    (leg) => isSingleLeg || leg.mode !== 'walking' || leg.durationMin >= MIN_BADGE_WALK_MIN,
  );

  return (
    <WrapRow gap={spacing.xs} style={styles.row}>
      {visibleLegs.map((leg, legIndex) => (
        <View key={legIndex} style={styles.leg}>
          <LegBadge leg={leg} isWholeJourney={isSingleLeg} />
          {legIndex < visibleLegs.length - 1 && (
            <Icon name="chevron-right" size={14} color="textSecondary" />
          )}
        </View>
      ))}
    </WrapRow>
  );
}

function LegBadge({ leg, isWholeJourney }: { leg: RouteLeg; isWholeJourney: boolean }) {
  if (isRideLeg(leg)) {
    return (
      <View style={styles.row}>
        <LineBadge lineId={leg.lineId} />
      </View>
    );
  }
  return isWholeJourney ? (
    <>
      <ModeIcon mode={leg.mode} />
      <Text variant="rowTitle">{MODE_NAMES[leg.mode]}</Text>
    </>
  ) : (
    <View style={styles.streetLeg}>
      <ModeIcon mode={leg.mode} size={18} color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary" isTabular>
        {leg.durationMin}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  leg: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  streetLeg: { flexDirection: 'row', alignItems: 'center' },
});
