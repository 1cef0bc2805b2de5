import type { SeverityLevel } from '@alight/core';

import type { IconName } from '../ui';

export const SEVERITY_ICONS: Record<SeverityLevel, IconName> = {
  closed: 'x-circle',
  partClosed: 'alert-triangle',
  specialService: 'alert-circle',
  severe: 'alert-triangle',
  minor: 'clock',
  serviceClosed: 'moon',
  information: 'info',
  unavailable: 'help-circle',
  good: 'check',
};
