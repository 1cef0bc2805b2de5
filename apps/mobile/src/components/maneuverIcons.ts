import type { Maneuver } from '@alight/core';

import type { IconName } from '../ui';

export const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'navigation',
  straight: 'arrow-up',
  slightLeft: 'arrow-up-left',
  left: 'corner-up-left',
  sharpLeft: 'arrow-down-left',
  slightRight: 'arrow-up-right',
  right: 'corner-up-right',
  sharpRight: 'arrow-down-right',
  uTurn: 'arrow-u-down-right',
};
