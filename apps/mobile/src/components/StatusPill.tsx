import { getSeverityRule, type Line } from '@alight/core';

import { Pill } from '../ui';
import { SEVERITY_ICONS } from './severityIcons';

type StatusPillProps = Pick<Line, 'severity' | 'mode' | 'statusText'>;

export function StatusPill({ severity, mode, statusText }: StatusPillProps) {
  const { level, tone } = getSeverityRule(severity, mode);
  return <Pill label={statusText} tone={tone} icon={SEVERITY_ICONS[level]} />;
}
