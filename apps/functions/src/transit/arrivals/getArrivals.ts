import {
  buildLine,
  formatLondonIso,
  getEpochMs,
  isDisrupted,
  sortLinesWorstFirst,
  updateCountdowns,
  type Arrival,
  type ArrivalsResponse,
} from '@alight/core';

import { NotFoundError } from '../../http';
import type { LiveDeparture } from '../../live-feed';
import type { TransitDependencies } from '../TransitDependencies';
import { createNoticeFilter } from './createNoticeFilter';
import { listScheduledArrivals } from './listScheduledArrivals';

/** A line with no live departure falls back to the timetable, as at a terminus. */
export async function getArrivals(
  { network, feed, getNow }: TransitDependencies,
  stopId: string,
): Promise<ArrivalsResponse> {
  const { timetable } = network;
  if (timetable.listStopIndexes(stopId).length === 0) {
    throw new NotFoundError(`stopId "${stopId}" is not a station or a bus stop`);
  }
  const [snapshot, disruptions] = await Promise.all([
    feed.findDepartures(stopId),
    feed.getDisruptions(),
  ]);
  const now = getNow();

  const isCalling = createNoticeFilter(disruptions.stationNotices, stopId);
  const departures = (snapshot?.data ?? []).filter((departure) =>
    isCalling(departure, departure.expectedAt),
  );
  const liveArrivals = convertDepartures(
    stopId,
    departures.filter(({ isCancelled }) => !isCancelled),
    now,
  );
  const cancellations = convertDepartures(
    stopId,
    departures.filter(({ isCancelled }) => isCancelled),
    now,
  );

  const liveLineIds = new Set([...liveArrivals, ...cancellations].map(({ lineId }) => lineId));
  const scheduledArrivals = listScheduledArrivals(timetable, disruptions, stopId, now).filter(
    ({ lineId }) => !liveLineIds.has(lineId),
  );
  const lines = timetable
    .listSiteLines(stopId)
    .map(({ id }) => buildLine(id, disruptions.statusesByLineId.get(id), now));

  return {
    arrivals: sortSoonestFirst([...liveArrivals, ...updateCountdowns(scheduledArrivals, now)]),
    cancellations: sortSoonestFirst(cancellations),
    disruptedLines: sortLinesWorstFirst(
      lines.filter(({ severity, mode }) => isDisrupted(severity, mode)),
    ),
    updatedAt: snapshot && liveLineIds.size > 0 ? snapshot.updatedAt : formatLondonIso(now),
    serverTime: now.toISOString(),
  };
}

function convertDepartures(stopId: string, departures: LiveDeparture[], now: Date): Arrival[] {
  const arrivals = departures.map(
    ({ lineId, platform, destination, expectedAt, hasNoEstimate }) => {
      return { stopId, lineId, platform, destination, expectedAt, isLive: !hasNoEstimate };
    },
  );
  return updateCountdowns(arrivals, now);
}

function sortSoonestFirst(arrivals: Arrival[]): Arrival[] {
  return arrivals.toSorted(
    (first, second) => getEpochMs(first.expectedAt) - getEpochMs(second.expectedAt),
  );
}
