import type { Journey, JourneyLabel } from '@alight/core';

import { isTransitJourney } from './isTransitJourney';

type GetValue = (journey: Journey) => number | null;

/** Walking and cycling would win each of these trivially, so only transit journeys compete. */
const RIDE_MEASURES: [JourneyLabel, GetValue][] = [
  ['fewestLifts', ({ liftCount, access }) => (access.length > 0 ? liftCount : null)],
  ['fewestChanges', ({ changeCount }) => changeCount],
  ['cheapest', ({ farePence }) => farePence],
  ['leastWalking', ({ walkMin }) => walkMin],
];

/** Returns the first journey with the lowest value, unless all known values are equal. */
function findBestJourney(journeys: Journey[], getValue: GetValue): Journey | undefined {
  const values = journeys.map(getValue).filter((value) => value !== null);
  const minValue = Math.min(...values);
  return minValue < Math.max(...values)
    ? journeys.find((journey) => getValue(journey) === minValue)
    : undefined;
}

export function labelJourneys(journeys: Journey[]): Journey[] {
  const transitJourneys = journeys.filter(isTransitJourney);
  const winners = [
    {
      label: 'fastest' as const,
      winner: findBestJourney(journeys, ({ durationMin }) => durationMin),
    },
    ...RIDE_MEASURES.map(([label, getValue]) => ({
      label,
      winner: findBestJourney(transitJourneys, getValue),
    })),
  ];
  return journeys.map((journey) => ({
    ...journey,
    labels: [
      ...journey.labels,
      ...winners.filter(({ winner }) => winner === journey).map(({ label }) => label),
    ],
  }));
}
