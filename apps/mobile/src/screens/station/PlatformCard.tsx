import { getPlatformLineName, NATIONAL_RAIL_LINE_ID } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { STEP_FREE_ICON } from '../../components/accessIcons';
import { LineBadge } from '../../components/LineBadge';
import type { StationPlatform } from '../../components/station/useStationInfo';
import { spacing } from '../../theme';
import { Card, FigureTile, Pill, Text, EqualWidthRow, WrapRow } from '../../ui';
import { formatBoarding, formatMeasurement } from './accessText';

interface PlatformCardProps {
  platform: StationPlatform;
  /** A notice has withdrawn step-free access from the whole station. */
  isSuspended: boolean;
  isLiftStatusKnown: boolean;
}

export function PlatformCard(props: PlatformCardProps) {
  const { platform, lineIds, gapMm, stepMm, boarding, levelAccessLocation, notes } = props.platform;
  const isMeasured = gapMm !== null || stepMm !== null;

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="rowTitle" style={styles.name}>
          {platform}
        </Text>
        <WrapRow gap={spacing.xs} style={styles.name}>
          {lineIds.map((lineId) =>
            lineId === NATIONAL_RAIL_LINE_ID ? (
              <Pill key={lineId} icon="train" label={getPlatformLineName(lineId)} />
            ) : (
              <LineBadge key={lineId} lineId={lineId} />
            ),
          )}
        </WrapRow>
      </View>
      <StreetAccessPill {...props} />
      <EqualWidthRow>
        <FigureTile label={isMeasured ? 'Gap' : 'Gap and step'} value={formatMeasurement(gapMm)} />
        {isMeasured && <FigureTile label="Step" value={formatMeasurement(stepMm)} />}
        <FigureTile
          label="Boarding"
          value={isMeasured && boarding.length === 0 ? 'Not level' : formatBoarding(boarding)}
        />
      </EqualWidthRow>
      {levelAccessLocation ? (
        <Text variant="callout">{`Level boarding: ${levelAccessLocation}.`}</Text>
      ) : null}
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </Card>
  );
}

function StreetAccessPill({
  platform: { isStepFree, liftWorking },
  isSuspended,
  isLiftStatusKnown,
}: PlatformCardProps) {
  if (isStepFree === null)
    return <Pill icon="help-circle" label="Step-free access not confirmed" />;
  if (!isStepFree) return <Pill icon="stairs" label="Not step-free from the street" />;
  if (isSuspended || liftWorking === false)
    return <Pill tone="warning" icon="alert-triangle" label="No step-free access now" />;
  const label = isLiftStatusKnown
    ? 'Step-free from the street'
    : 'Usually step-free from the street';
  return <Pill tone="primary" icon={STEP_FREE_ICON} label={label} />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
