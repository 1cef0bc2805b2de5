import {
  buildLine,
  CYCLE_SHUTTLE_LINE_ID,
  getEpochMs,
  getLineInfo,
  getSeverityRule,
  listLegDisruptions,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type LegDisruption,
  type LineStatus,
  type RideLeg,
} from '@alight/core';
import {
  listDepartures,
  listOnwardCalls,
  type ScheduledDeparture,
  type Timetable,
} from '@alight/routing';

import { findHeadwayMin } from '../arrivals/findHeadwayMin';
import { describeInterval, type CycleQuery } from './cycleLegs';

/** With a longer wait, the shuttle counts as not running. */
const MAX_WAIT_MS = 20 * MS_PER_MINUTE;

/**
 * Finds the first crossing from the stop `query.from` at or after `timeMs`, or the last that
 * arrives by then. `statuses` is `undefined` if the feed does not report on the shuttle.
 */
export function findShuttleLeg(
  timetable: Timetable,
  statuses: LineStatus[] | undefined,
  { from, timeMs, timeIs }: Omit<CycleQuery, 'to'>,
): RideLeg | undefined {
  const departures = listDepartures(
    timetable,
    from.id,
    timeMs - MS_PER_HOUR,
    timeMs + MS_PER_HOUR,
  ).filter(({ line }) => line.id === CYCLE_SHUTTLE_LINE_ID);
  const headwayMin = timetable.isApproximate ? (findHeadwayMin(departures) ?? null) : null;
  const legs = departures
    .map((departure) => addDisruptions(buildShuttleLeg(timetable, departure, headwayMin), statuses))
    .filter(({ departAt, arriveAt, disruptions }) => {
      const waitMs =
        timeIs === 'depart' ? getEpochMs(departAt) - timeMs : timeMs - getEpochMs(arriveAt);
      return waitMs >= 0 && waitMs <= MAX_WAIT_MS && !disruptions.some(isClosure);
    });
  return timeIs === 'depart' ? legs[0] : legs.at(-1);
}

/** The shuttle has a single section, so a part closure closes all of it. */
function isClosure({ isBlocking, severity }: LegDisruption): boolean {
  return isBlocking || getSeverityRule(severity, 'bus').level === 'partClosed';
}

function addDisruptions(leg: RideLeg, statuses: LineStatus[] | undefined): RideLeg {
  const lines = [buildLine(leg.lineId, statuses, leg.departAt)];
  return {
    ...leg,
    disruptions: listLegDisruptions(leg, [], { lines, stationNotices: [], liftOutages: [] }),
  };
}

function buildShuttleLeg(
  timetable: Timetable,
  departure: ScheduledDeparture,
  headwayMin: number | null,
): RideLeg {
  const { stop: from, line, departAtMs } = departure;
  const { stop: to, arriveAtMs } = listOnwardCalls(timetable, departure).at(-1)!;
  const interval = describeInterval(departAtMs, arriveAtMs);
  return {
    mode: line.mode,
    lineId: line.id,
    lineName: getLineInfo(line.id).name,
    towards: to.name,
    fromId: from.id,
    toId: to.id,
    fromName: from.name,
    toName: to.name,
    fromPlatform: null,
    toPlatform: null,
    ...interval,
    stops: [
      { id: from.id, name: from.name, at: interval.departAt },
      { id: to.id, name: to.name, at: interval.arriveAt },
    ],
    path: [from, to].map(({ lat, lon }) => [lat, lon]),
    isShuttle: true,
    headwayMin,
    boarding: null,
    alighting: null,
    entryPath: null,
    changePath: null,
    exitPath: null,
    disruptions: [],
    liftFallbacks: [],
  };
}
