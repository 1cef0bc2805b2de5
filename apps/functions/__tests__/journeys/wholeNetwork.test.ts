import { DEFAULT_TRAVEL_OPTIONS, listPathLiftIds, MS_PER_HOUR } from '@alight/core';
import { FORWARD, listDepartures, listOnwardCalls, searchFastestPath } from '@alight/routing';
import fc from 'fast-check';

import layout from '../../../../data/layout.json';
import { getTestNetwork } from '../../../../test/support/transitServer';
import {
  GREEN_PARK,
  listPaths,
  listRides,
  NOW,
  RAIL_MODES,
  requestJourneys,
  STEP_FREE,
} from './requestJourneys';

const EVERY_LIFT_TIMEOUT_MS = 400_000;
const { timetable, stations, router } = getTestNetwork();
const lifts = stations
  .listStations()
  .flatMap((station) => station.lifts.map(({ id }) => ({ liftId: id, stationId: station.id })));

/** Journeys into, out of and, at an interchange, through the station. */
function listStationPairs(stationId) {
  const nowMs = Date.parse(NOW);
  const departures = listDepartures(timetable, stationId, nowMs, nowMs + 2 * MS_PER_HOUR).filter(
    (departure) => listOnwardCalls(timetable, departure).length > 0,
  );
  const nearbyIdByLine = new Map(
    departures.map((departure) => {
      const stationIds = listOnwardCalls(timetable, departure).map(({ stop }) => stop.stationId);
      return [
        departure.line.id,
        stationIds.find((id) => stations.findStation(id).stepFreeLevel === 'full') ?? stationIds[0],
      ];
    }),
  );
  const [firstId, secondId] = new Set(nearbyIdByLine.values());
  return [
    [firstId, stationId],
    [stationId, secondId ?? firstId],
    ...(secondId ? [[firstId, secondId]] : []),
  ];
}

/** Lists every lift that the step-free results for the station, or their fallbacks, may take. */
async function listUsedLiftIds(stationId, brokenLiftIds, modes) {
  const liftIds = [];
  for (const [from, to] of listStationPairs(stationId)) {
    const { journeys } = await requestJourneys(
      from,
      to,
      { ...STEP_FREE, modes },
      { brokenLiftIds },
    );
    const fallbacks = listRides(...journeys).flatMap(({ liftFallbacks }) => liftFallbacks);
    const onwardRoutes = fallbacks.flatMap(({ onwardRoute }) => onwardRoute ?? []);
    liftIds.push(
      ...[
        ...listPaths(...journeys, ...onwardRoutes),
        ...fallbacks.flatMap(({ otherPath }) => otherPath ?? []),
      ].flatMap(listPathLiftIds),
    );
  }
  return liftIds;
}

test('every map station is reachable by rail from Green Park on a weekday', () => {
  const origin = stations.findStation(GREEN_PARK);
  const space = router.buildSearchSpace(origin, origin, Date.parse(NOW), {
    ...DEFAULT_TRAVEL_OPTIONS,
    modes: RAIL_MODES,
  });
  const buildEndWalks = (stationId) =>
    new Map(timetable.listStopIndexes(stationId).map((stopIndex) => [stopIndex, 0]));

  const unreachable = layout.stations.filter(({ id }) => {
    const ends = { originWalks: buildEndWalks(GREEN_PARK), destinationWalks: buildEndWalks(id) };
    return !searchFastestPath(router.raptor, { space: { ...space, ...ends }, direction: FORWARD });
  });

  expect(layout.stations).toHaveLength(460);
  expect(unreachable.map(({ name }) => name)).toEqual([]);
});

test(
  'no step-free journey takes a lift while that lift is broken',
  async () => {
    const usedLiftIds = [];
    // Buses use no lift, and searching them would take most of the time.
    const modes = [...RAIL_MODES, 'walking'];
    for (const { liftId, stationId } of lifts) {
      if ((await listUsedLiftIds(stationId, [liftId], modes)).includes(liftId))
        usedLiftIds.push(liftId);
    }

    expect(lifts.length).toBeGreaterThan(500);
    expect(usedLiftIds).toEqual([]);
  },
  EVERY_LIFT_TIMEOUT_MS,
);

test('no step-free journey takes any of 30 lifts that are broken at once', async () => {
  const [brokenLifts] = fc.sample(fc.shuffledSubarray(lifts, { minLength: 30, maxLength: 30 }), {
    numRuns: 1,
    seed: 1,
  });
  const liftIds = brokenLifts.map(({ liftId }) => liftId);
  async function listTakenLiftIds(brokenLiftIds) {
    const usedLiftIds = await Promise.all(
      brokenLifts.map(({ stationId }) => listUsedLiftIds(stationId, brokenLiftIds)),
    );
    return liftIds.filter((liftId) => usedLiftIds.flat().includes(liftId));
  }

  expect((await listTakenLiftIds([])).length).toBeGreaterThan(10);
  expect(await listTakenLiftIds(liftIds)).toEqual([]);
});
