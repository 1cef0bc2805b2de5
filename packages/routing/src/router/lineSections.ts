import { getDistanceMeters } from '@alight/core';

import { getSiteId, type Stop, type Timetable } from '../timetable';

/** A non-stop train is taken to use a track if going by way of it adds less than this share. */
const MAX_DETOUR_FACTOR = 1.08;

/** `siteIds` is in travel order, ends included. It covers that direction only. */
export interface LineSection {
  lineId: string;
  siteIds: readonly string[];
}

function isHopInSection(from: Stop, to: Stop, sectionStops: Stop[]): boolean {
  const siteIds = sectionStops.map(getSiteId);
  const position = siteIds.indexOf(getSiteId(from));
  if (position >= 0 && siteIds.includes(getSiteId(to), position + 1)) return true;

  const maxMeters = getDistanceMeters(from, to) * MAX_DETOUR_FACTOR;
  return sectionStops.slice(1).some((end, index) => {
    const start = sectionStops[index]!;
    return (
      getDistanceMeters(from, start) + getDistanceMeters(start, end) + getDistanceMeters(end, to) <
      maxMeters
    );
  });
}

/** Lists the calls from which the way to the next call uses any part of `section`. */
export function listSectionCalls(timetable: Timetable, { lineId, siteIds }: LineSection): number[] {
  const sectionStops = siteIds
    .flatMap((siteId) => timetable.listStopIndexes(siteId).slice(0, 1))
    .map((stopIndex) => timetable.getStop(stopIndex));
  const isInSectionByHop = new Map<number, boolean>();
  const callIndexes: number[] = [];

  for (let patternIndex = 0; patternIndex < timetable.patternCount; patternIndex++) {
    const firstCall = timetable.getFirstCall(patternIndex);
    if (timetable.getCallLine(firstCall).id !== lineId) continue;
    for (
      let callIndex = firstCall;
      callIndex < timetable.getEndCall(patternIndex) - 1;
      callIndex++
    ) {
      const hopKey =
        timetable.getCallStopIndex(callIndex) * timetable.stops.length +
        timetable.getCallStopIndex(callIndex + 1);
      const isInSection =
        isInSectionByHop.get(hopKey) ??
        isHopInSection(
          timetable.getCallStop(callIndex),
          timetable.getCallStop(callIndex + 1),
          sectionStops,
        );
      isInSectionByHop.set(hopKey, isInSection);
      if (isInSection) callIndexes.push(callIndex);
    }
  }
  return callIndexes;
}
