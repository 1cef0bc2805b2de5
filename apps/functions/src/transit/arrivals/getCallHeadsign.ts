import type { Timetable } from '@alight/routing';

/**
 * The trip's destination as it reads at one call. A "via" that the train has passed is dropped, and
 * a train that loops back to this station names the station halfway round.
 */
export function getCallHeadsign(timetable: Timetable, callIndex: number): string {
  const patternIndex = timetable.getCallPatternIndex(callIndex);
  const headsign = timetable.getHeadsign(patternIndex);
  const { stationId } = timetable.getCallStop(callIndex);
  if (stationId === null) return headsign;

  const firstCall = timetable.getFirstCall(patternIndex);
  const stops = Array.from({ length: timetable.getEndCall(patternIndex) - firstCall }, (_, index) =>
    timetable.getCallStop(firstCall + index),
  );
  const position = callIndex - firstCall;
  const [destination, via] = headsign.split(' via ');
  if (via) {
    const hasPassedVia = stops.slice(0, position + 1).some(({ name }) => name === via);
    return hasPassedVia ? destination! : headsign;
  }

  const returnPosition = stops.findLastIndex((stop) => stop.stationId === stationId);
  const halfwayStop = stops[Math.floor((position + returnPosition) / 2)]!;
  return halfwayStop.stationId === stationId ? headsign : `${headsign} via ${halfwayStop.name}`;
}
