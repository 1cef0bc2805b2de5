import {
  findTravelcardAdvice,
  formatPounds,
  getLondonDate,
  MAX_HISTORY_DAYS,
  PENCE_PER_POUND,
  type TravelcardSelection,
} from '@alight/core';
import { useDeferredValue, useMemo, useState } from 'react';

import { getRecentRange, useCardHistory } from '../../../queries/account/useCardHistory';
import { Banner } from '../../../ui';

interface TravelcardAdviceBannerProps {
  cardId: string;
  selection: TravelcardSelection;
}

/** Renders nothing while the history is unavailable or too short for an estimate. */
export function TravelcardAdviceBanner({ cardId, selection }: TravelcardAdviceBannerProps) {
  const [openedAtMs] = useState(Date.now);
  const taps = useCardHistory(cardId, getRecentRange(MAX_HISTORY_DAYS, getLondonDate(openedAtMs)))
    .data?.taps;
  // Re-pricing eight weeks of taps must not delay the pressed chip.
  const deferredSelection = useDeferredValue(selection);
  const advice = useMemo(
    () => taps && findTravelcardAdvice(taps, deferredSelection, openedAtMs),
    [taps, deferredSelection, openedAtMs],
  );

  if (!advice) {
    return null;
  }

  const comparison = `pay as you go, based on your last ${advice.weekCount} weeks of journeys.`;
  const differencePence = Math.abs(advice.savingPence);
  if (differencePence < PENCE_PER_POUND) {
    return <Banner title="About the same" message={`as ${comparison}`} />;
  }

  const isCheaper = advice.savingPence > 0;
  return (
    <Banner
      tone={isCheaper ? 'success' : 'neutral'}
      icon={isCheaper ? 'trending-down' : 'trending-up'}
      title={`About ${formatPounds(differencePence)} ${isCheaper ? 'less' : 'more'}`}
      message={`than ${comparison}`}
    />
  );
}
