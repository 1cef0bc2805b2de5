import type { LegDisruption, RouteRide } from '@alight/core';
import { useState } from 'react';

import { removeSubjectPrefix } from '../../../components/removeSubjectPrefix';
import { Banner } from '../../../ui';
import { formatDisruptionTitle, getDisruptionAppearance } from '../journey/disruptions';

/** The feed's notices can fill a screen, which would hide the steps. */
const MAX_COLLAPSED_LENGTH = 120;

function getSubjectName({ kind, stationId }: LegDisruption, ride: RouteRide): string {
  if (kind === 'line') return ride.lineName;
  return stationId === ride.fromId ? ride.fromName : ride.toName;
}

/** The feed's text often repeats the subject and the status: "Central Line: Minor delays due to…". */
function splitText(disruption: LegDisruption, ride: RouteRide): { title: string; text: string } {
  const title = formatDisruptionTitle(disruption);
  const text = removeSubjectPrefix(disruption.text, getSubjectName(disruption, ride));
  const repeatedTitle = [title, `${title}.`].find((prefix) =>
    `${text} `.toLowerCase().startsWith(`${prefix} `.toLowerCase()),
  );
  return repeatedTitle
    ? { title: repeatedTitle, text: text.slice(repeatedTitle.length + 1) }
    : { title: text ? `${title}:` : title, text };
}

interface DisruptionBannerProps {
  disruption: LegDisruption;
  ride: RouteRide;
}

export function DisruptionBanner({ disruption, ride }: DisruptionBannerProps) {
  const { title, text } = splitText(disruption, ride);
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
