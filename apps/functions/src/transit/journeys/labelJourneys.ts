import { isRideLeg, type Journey, type JourneyLabel } from '@alight/core';

type GetValue = (journey: Journey) => number | null;

/** Walking and cycling would win each of these trivially, so only journeys with a ride compete. */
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
  const rideJourneys = journeys.filter(({ legs }) => legs.some(isRideLeg));
  const winners = [
    {
      label: 'fastest' as const,
      winner: findBestJourney(journeys, ({ durationMin }) => durationMin),
    },
    ...RIDE_MEASURES.map(([label, getValue]) => ({
      label,
      winner: findBestJourney(rideJourneys, getValue),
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
