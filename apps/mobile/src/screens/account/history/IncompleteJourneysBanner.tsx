import { formatPence, isIncompleteTap, sumPence, type Tap } from '@alight/core';

import { formatCount } from '../../../components/formatCount';
import { Banner } from '../../../ui';

export function IncompleteJourneysBanner({ taps }: { taps: Tap[] }) {
  const faresPence = taps
    .filter((tap) => isIncompleteTap(tap) && tap.farePence > 0)
    .map(({ farePence }) => farePence);

  return (
    faresPence.length > 0 && (
      <Banner
        tone="warning"
        title={`${formatCount(faresPence.length, 'incomplete journey')} cost you ${formatPence(sumPence(faresPence))}.`}
        message="Touch in and out with the same card to avoid the maximum fare."
      />
    )
  );
}
