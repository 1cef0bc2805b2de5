import { getSeverityRule, isDisrupted, type Line } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../components/formatCount';
import { useStatusView } from '../../components/useStatusView';
import { useIsLargeText, type ColorName } from '../../theme';
import { Chip, type IconName } from '../../ui';

interface StatusSummary {
  label: string;
  shortLabel: string;
  icon: IconName;
  iconColor: ColorName;
}

/** Missing or stale status is never summarised as good. */
function summarizeLines(lines: Line[], isStale: boolean): StatusSummary {
  const disruptedLines = lines.filter(({ severity, mode }) => isDisrupted(severity, mode));
  if (disruptedLines.length > 0) {
    const isSevere = disruptedLines.some(
      ({ severity, mode }) => getSeverityRule(severity, mode).tone === 'error',
    );
    const shortLabel = formatCount(disruptedLines.length, 'line');
    return {
      label: `${shortLabel} disrupted`,
      shortLabel,
      icon: 'alert-triangle',
      iconColor: isSevere ? 'error' : 'warning',
    };
  }
  if (isStale || lines.every(({ severity }) => severity === null)) {
    return {
      label: 'Status unavailable',
      shortLabel: 'Status',
      icon: 'help-circle',
      iconColor: 'textSecondary',
    };
  }
  return lines.every(({ severity, mode }) => getSeverityRule(severity, mode).level === 'good')
    ? { label: 'Good service', shortLabel: 'Good', icon: 'check', iconColor: 'success' }
    : { label: 'Line status', shortLabel: 'Status', icon: 'activity', iconColor: 'textSecondary' };
}

export function StatusChip() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { status, isStale } = useStatusView();
  if (!status && !isStale) return null;

  const { label, shortLabel, ...iconProps } = summarizeLines(status?.lines ?? [], isStale);
  return (
    <Chip
      {...iconProps}
      label={isLargeText ? shortLabel : label}
      accessibilityLabel={label}
      variant="floating"
      accessibilityHint="Opens Status"
      onPress={() => navigation.navigate('Tabs', { screen: 'Status' })}
    />
  );
}
