import type { LegDisruption, RouteLeg } from '@alight/core';
import { useEffect } from 'react';

import { LIFT_ICON } from '../../../components/accessIcons';
import { Banner, playHaptic, type Action } from '../../../ui';
import { formatBlockingCauses } from './disruptions';

interface BlockedJourneyBannerProps {
  legs: RouteLeg[];
  /** At least one. */
  disruptions: LegDisruption[];
  action?: Action;
}

export function BlockedJourneyBanner({ legs, disruptions, action }: BlockedJourneyBannerProps) {
  const title = formatBlockingCauses(disruptions, legs);
  const isLiftFault = disruptions.every(({ kind }) => kind === 'lift');
  useEffect(() => playHaptic('error'), [title]);

  return (
    <Banner
      isAnnounced
      tone="error"
      icon={isLiftFault ? LIFT_ICON : 'alert-triangle'}
      title={title}
      message={isLiftFault ? 'This journey uses it.' : 'You need another route.'}
      action={action}
    />
  );
}
