import { StyleSheet, View } from 'react-native';

import { joinSpokenParts } from '../../components/joinParts';
import { removeSubjectPrefix } from '../../components/removeSubjectPrefix';
import type { StationInfo } from '../../components/station/useStationInfo';
import { TitleWithPill } from '../../components/TitleWithPill';
import { spacing } from '../../theme';
import { ListRow, Pill, RowGroup, Text } from '../../ui';

const FAULT_PILL = { tone: 'error', icon: 'alert-triangle', label: 'Out of service' } as const;
const NO_FAULT_PILL = { tone: 'success', icon: 'check', label: 'No fault reported' } as const;

export function LiftList({
  info: { lifts, liftOutages, liftStatusUpdatedAt },
}: {
  info: StationInfo;
}) {
  // An outage that names no lift can be any of them.
  const isStatusKnown =
    liftStatusUpdatedAt !== null && liftOutages.every(({ liftIds }) => liftIds.length > 0);
  const shownLifts = isStatusKnown ? lifts : lifts.filter(({ hasFault }) => hasFault);
  return (
    <RowGroup>
      {!isStatusKnown && (
        <ListRow
          icon="help-circle"
          title="Lift status not available"
          subtitle="Check with station staff if you need a lift."
        />
      )}
      {isStatusKnown && lifts.length === 0 && <ListRow title="No lifts on step-free routes here" />}
      {shownLifts.map((lift) => (
        <LiftRow key={lift.id} lift={lift} liftOutages={liftOutages} />
      ))}
    </RowGroup>
  );
}

interface LiftRowProps extends Pick<StationInfo, 'liftOutages'> {
  lift: StationInfo['lifts'][number];
}

function LiftRow({ lift: { id, name, notes, hasFault }, liftOutages }: LiftRowProps) {
  const outageTexts = liftOutages
    .filter(({ liftIds }) => liftIds.includes(id))
    .map(({ text, stationName }) => removeSubjectPrefix(text, stationName));
  const details = [...outageTexts, ...notes].join(' ');
  const pill = hasFault ? FAULT_PILL : NO_FAULT_PILL;

  return (
    <View
      accessible
      accessibilityLabel={joinSpokenParts([name, pill.label, details])}
      style={styles.row}
    >
      <TitleWithPill title={name} pill={<Pill {...pill} />} />
      {details ? <Text variant="caption">{details}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
