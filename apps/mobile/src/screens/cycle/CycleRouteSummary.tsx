import {
  CYCLE_PROFILE_NAMES,
  formatDistance,
  isRideLeg,
  type CycleProfile,
  type CycleRoute,
} from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../components/formatCount';
import { spacing, useTheme } from '../../theme';
import {
  Banner,
  EqualWidthRow,
  FigureTile,
  SegmentedControl,
  Text,
  useAnnouncement,
} from '../../ui';
import { describeShuttle } from './cycleDirections';

interface CycleRouteSummaryProps {
  routes: CycleRoute[];
  route: CycleRoute;
  onProfileChange: (profile: CycleProfile) => void;
}

export function CycleRouteSummary({ routes, route, onProfileChange }: CycleRouteSummaryProps) {
  const { isNarrow } = useTheme();
  const duration = `${route.durationMin} min`;
  const spokenDuration = formatCount(route.durationMin, 'minute');
  const distance = formatDistance(route.distanceMeters);
  const trafficFreeShare = `${Math.round(route.trafficFreeShare * 100)}%`;
  const shuttleLeg = route.legs.find(isRideLeg);
  const shuttle = shuttleLeg && describeShuttle(shuttleLeg, route.isApproximate);
  const spokenSummary = `Cycle route, ${spokenDuration}, ${distance}, ${trafficFreeShare} traffic-free`;
  useAnnouncement(spokenSummary);

  return (
    <View style={styles.summary}>
      {isNarrow && (
        <View accessible accessibilityLabel={spokenSummary}>
          <Text variant="section">{`${duration} · ${distance}`}</Text>
          <Text variant="caption">{`${trafficFreeShare} traffic-free`}</Text>
        </View>
      )}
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
      {!isNarrow && (
        <EqualWidthRow>
          <FigureTile
            size="large"
            label="Time"
            value={duration}
            accessibilityLabel={`Time, ${spokenDuration}`}
          />
          <FigureTile size="large" label="Distance" value={distance} />
          <FigureTile size="large" label="Traffic-free" value={trafficFreeShare} />
        </EqualWidthRow>
      )}
      {shuttle && (
        <Banner icon={shuttle.icon} title={`${shuttle.title}.`} message={shuttle.subtitle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
