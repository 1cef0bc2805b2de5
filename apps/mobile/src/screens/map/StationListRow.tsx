import { formatLineName, type StationSummary } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { STEP_FREE_ICON } from '../../components/accessIcons';
import { joinSpokenParts } from '../../components/joinParts';
import { LineBadge } from '../../components/LineBadge';
import { findLayoutStation } from '../../components/schematic-map/layout';
import type { StationBadgeKind } from '../../components/schematic-map/mapStatus';
import { STEP_FREE_LABELS } from '../../components/station/stationLabels';
import { StepFreeSymbol } from '../../components/StepFreeSymbol';
import { spacing, useIsLargeText } from '../../theme';
import { ListRow, Pill, WrapRow } from '../../ui';
import { STATION_WARNINGS } from './StationWarning';

const STEP_FREE_DESCRIPTIONS = {
  full: 'step-free to all platforms',
  partial: 'step-free to some platforms',
  none: 'not step-free',
};

interface StationListRowProps {
  station: StationSummary;
  badgeKind?: StationBadgeKind;
}

export function StationListRow({
  station: { id, name, stepFreeLevel },
  badgeKind,
}: StationListRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineIds = findLayoutStation(id)?.lineIds ?? [];
  const warning = badgeKind && STATION_WARNINGS[badgeKind];
  const phrases = [
    name,
    warning?.title,
    ...lineIds.map(formatLineName),
    STEP_FREE_DESCRIPTIONS[stepFreeLevel],
  ];

  return (
    <ListRow
      title={name}
      accessibilityLabel={joinSpokenParts(phrases)}
      trailing={
        !isLargeText && stepFreeLevel !== 'none' && <StepFreeSymbol level={stepFreeLevel} />
      }
      hasChevron
      onPress={() => navigation.navigate('Station', { stationId: id })}
    >
      <WrapRow gap={spacing.xs}>
        {/* Index keys let FlashList recycle the badges with their row. */}
        {lineIds.map((lineId, index) => (
          <LineBadge key={index} lineId={lineId} />
        ))}
        {isLargeText && stepFreeLevel !== 'none' && (
          <Pill tone="primary" icon={STEP_FREE_ICON} label={STEP_FREE_LABELS[stepFreeLevel]} />
        )}
        {warning && <Pill tone={warning.tone} icon={warning.icon} label={warning.title} />}
      </WrapRow>
    </ListRow>
  );
}
