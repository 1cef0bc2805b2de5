import type { LegDisruption } from '@alight/core';
import { useState } from 'react';

import { Banner } from '../../../ui';
import { formatDisruptionTitle, getDisruptionAppearance } from '../journey/disruptions';

/** The feed's notices can fill a screen, which would hide the steps. */
const MAX_COLLAPSED_LENGTH = 120;

/** The feed's text often starts with the status: "Minor delays due to a faulty train". */
function splitText(disruption: LegDisruption): { title: string; text: string } {
  const title = formatDisruptionTitle(disruption);
  const { text } = disruption;
  return text.toLowerCase().startsWith(`${title.toLowerCase()} `)
    ? { title, text: text.slice(title.length + 1) }
    : { title: text ? `${title}:` : title, text };
}

export function DisruptionBanner({ disruption }: { disruption: LegDisruption }) {
  const { title, text } = splitText(disruption);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_COLLAPSED_LENGTH;
  return (
    <Banner
      {...getDisruptionAppearance(disruption)}
      title={title}
      message={
        isCollapsed ? `${text.slice(0, text.lastIndexOf(' ', MAX_COLLAPSED_LENGTH))}…` : text
      }
      action={isCollapsed ? { label: 'More', onPress: () => setIsExpanded(true) } : undefined}
    />
  );
}
