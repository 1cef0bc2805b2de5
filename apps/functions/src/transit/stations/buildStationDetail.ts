import {
  isPeriodInForce,
  isStepFreeAccessSuspended,
  listNearestStepFreeStations,
  type LiftOutage,
  type StationDetail,
  type StationNotice,
} from '@alight/core';
import type { StationNetwork, StationRecord } from '@alight/routing';

import type { TransitDependencies } from '../TransitDependencies';
import { buildStation, buildStationSummary, getProfileTime } from './buildStation';
import { listBusStopsOutside } from './busStops';

export async function buildStationDetail(
  { network, feed, getNow }: TransitDependencies,
  station: StationRecord,
): Promise<StationDetail> {
  const [disruptions, reading] = await Promise.all([
    feed.getDisruptions(),
    feed.findBusyness(station.id),
  ]);
  const time = getProfileTime(getNow());
  const { liftOutages } = disruptions;
  const notices = disruptions.stationNotices.filter((notice) =>
    isPeriodInForce(notice, time.instant),
  );
  const isAtStation = ({ stationId }: { stationId: string }) => stationId === station.id;

  const brokenLiftIds = liftOutages.flatMap(({ liftIds }) => liftIds);
  const cutOffPlatforms = network.stations.listCutOffPlatforms(station.id, brokenLiftIds);
  const hasLiftStatus = station.hasLiftStatus && disruptions.isLiftStatusAvailable;

  return {
    station: buildStation(station, time, reading),
    platforms: station.platforms.map((platform) => ({
      ...platform,
      stationId: station.id,
      liftWorking: !cutOffPlatforms.includes(platform),
    })),
    interchangeNotes: network.stations.listCurrentInterchangeNotes(station, brokenLiftIds),
    toiletFeatures: station.toiletFeatures,
    lifts: station.lifts.map((lift) => ({ ...lift, hasFault: brokenLiftIds.includes(lift.id) })),
    liftOutages: liftOutages.filter(isAtStation),
    liftStatusUpdatedAt: hasLiftStatus ? disruptions.liftStatusUpdatedAt : null,
    notices: notices.filter(isAtStation),
    typicalBusyness: station.typicalBusyness[time.weekdayIndex] ?? [],
    nearestStepFreeStations: listAlternatives(network.stations, station, liftOutages, notices),
    busStops: listBusStopsOutside(network.timetable, station),
  };
}

function listAlternatives(
  stations: StationNetwork,
  origin: StationRecord,
  liftOutages: LiftOutage[],
  notices: StationNotice[],
): StationDetail['nearestStepFreeStations'] {
  const brokenLiftIds = liftOutages.flatMap(({ liftIds }) => liftIds);
  const isBlocking = ({ stationId }: LiftOutage) =>
    stations.listCutOffPlatforms(stationId, brokenLiftIds).length > 0;
  const impairedIds = new Set(
    [...liftOutages.filter(isBlocking), ...notices.filter(isStepFreeAccessSuspended)].map(
      ({ stationId }) => stationId,
    ),
  );
  if (origin.stepFreeLevel === 'full' && !impairedIds.has(origin.id)) return [];

  const candidates = stations.listStations().filter(({ id }) => !impairedIds.has(id));
  return listNearestStepFreeStations(origin, candidates).map((station) => ({
    ...buildStationSummary(station),
    distanceMeters: station.distanceMeters,
  }));
}
