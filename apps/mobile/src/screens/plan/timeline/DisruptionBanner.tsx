import type { LegDisruption } from '@alight/core';
import { useState } from 'react';

import { Banner } from '../../../ui';
import { getDisruptionAppearance } from '../journey/disruptions';

/** The feed's notices can fill a screen, which would hide the steps. */
const MAX_COLLAPSED_LENGTH = 120;

export function DisruptionBanner({ disruption }: { disruption: LegDisruption }) {
  const { title, text } = disruption;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_COLLAPSED_LENGTH;
  return (
    <Banner
      {...getDisruptionAppearance(disruption)}
      title={text ? `${title}:` : title}
      message={
        isCollapsed ? `${text.slice(0, text.lastIndexOf(' ', MAX_COLLAPSED_LENGTH))}…` : text
      }
      action={isCollapsed ? { label: 'More', onPress: () => setIsExpanded(true) } : undefined}
    />
  );
}
