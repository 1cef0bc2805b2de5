import type { Mode } from '@alight/core';
import type { ComponentProps } from 'react';

import { Icon, type IconName } from '../ui';

export const MODE_ICONS: Record<Mode, IconName> = {
  tube: 'subway-variant',
  overground: 'train',
  'elizabeth-line': 'train-variant',
  dlr: 'train-car-passenger',
  tram: 'tram',
  'national-rail': 'train',
  'cable-car': 'gondola',
  bus: 'bus',
  cycle: 'bike',
  walking: 'walk',
};

interface ModeIconProps extends Omit<ComponentProps<typeof Icon>, 'name'> {
  mode: Mode;
}

export function ModeIcon({ mode, ...iconProps }: ModeIconProps) {
  return <Icon name={MODE_ICONS[mode]} {...iconProps} />;
}
