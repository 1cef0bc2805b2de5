import {
  CYCLE_PROFILE_NAMES,
  formatDistance,
  isRideLeg,
  type CycleProfile,
  type CycleRoute,
} from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../components/formatCount';
import { spacing } from '../../theme';
import { Banner, FigureTile, SegmentedControl, TileRow, useAnnouncement } from '../../ui';
import { describeShuttle } from './cycleDirections';

interface CycleRouteSummaryProps {
  routes: CycleRoute[];
  route: CycleRoute;
  onProfileChange: (profile: CycleProfile) => void;
}

export function CycleRouteSummary({ routes, route, onProfileChange }: CycleRouteSummaryProps) {
  const spokenDuration = formatCount(route.durationMin, 'minute');
  const distance = formatDistance(route.distanceMeters);
  const trafficFreeShare = `${Math.round(route.trafficFreeShare * 100)}%`;
  const shuttleLeg = route.legs.find(isRideLeg);
  const shuttle = shuttleLeg && describeShuttle(shuttleLeg, route.isApproximate);
  useAnnouncement(`Cycle route, ${spokenDuration}, ${distance}, ${trafficFreeShare} traffic-free`);

  return (
    <View style={styles.summary}>
      {routes.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Route type"
          options={routes.map(({ profile }) => ({
            value: profile,
            label: CYCLE_PROFILE_NAMES[profile],
          }))}
          value={route.profile}
          onChange={onProfileChange}
        />
      )}
      <TileRow>
        <FigureTile
          size="large"
          label="Time"
          value={`${route.durationMin} min`}
          accessibilityLabel={`Time, ${spokenDuration}`}
        />
        <FigureTile size="large" label="Distance" value={distance} />
        <FigureTile size="large" label="Traffic-free" value={trafficFreeShare} />
      </TileRow>
      {shuttle && (
        <Banner icon={shuttle.icon} title={`${shuttle.title}.`} message={shuttle.subtitle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
