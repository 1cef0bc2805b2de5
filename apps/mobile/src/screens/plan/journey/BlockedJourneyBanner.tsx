import type { LegDisruption } from '@alight/core';
import { useEffect } from 'react';

import { Banner, playHaptic, type Action } from '../../../ui';
import { LIFT_ICON } from './accessIcons';

interface BlockedJourneyBannerProps {
  /** At least one. */
  disruptions: LegDisruption[];
  action?: Action;
}

export function BlockedJourneyBanner({ disruptions, action }: BlockedJourneyBannerProps) {
  const title = [...new Set(disruptions.map((disruption) => `${disruption.title}.`))].join(' ');
  const isLiftFault = disruptions.every(({ kind }) => kind === 'lift');
  useEffect(() => playHaptic('error'), [title]);

  return (
    <Banner
      isAnnounced
      tone="error"
      icon={isLiftFault ? LIFT_ICON : 'alert-triangle'}
      title={title}
      message={isLiftFault ? 'This journey uses it.' : "You can't make this journey as planned."}
      action={action}
    />
  );
}
