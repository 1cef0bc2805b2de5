import {
  NATIONAL_RAIL_LINE_ID,
  RAIL_LINES,
  toiletFeatureSchema,
  type ToiletFeature,
} from '@alight/routing';

import type { NationalRailStation } from './readNationalRail';
import type { StationTopology, TopologyToilet } from './readTopology';
import type { StationPlatform } from './stationPlatforms';
import type { FacilitiesRow } from './tables';

export function buildFacilitiesRow(
  stationId: string,
  platforms: StationPlatform[],
  topology: StationTopology | undefined,
  timetableLineIds: string[],
): Omit<FacilitiesRow, 'fareLinkIds'> {
  const railStations = [...new Set(platforms.flatMap(({ railStation }) => railStation ?? []))];
  const services = platforms.flatMap((platform) => platform.topology?.services ?? []);
  const toilets = topology?.toilets ?? [];
  const changesMeters = topology?.stepFreeChangesMeters ?? [];
  const hubId = topology?.HubNaptanCode;

  // The timetable has a few TfL trips off their own line, and the topology names no rail operator.
  const lines = RAIL_LINES.filter(({ id, mode }) =>
    mode === NATIONAL_RAIL_LINE_ID
      ? timetableLineIds.includes(id)
      : services.some(({ Line }) => Line === id),
  );
  const naptanIds = [
    ...services.map((service) => service.StopAreaNaptanCode),
    ...railStations.flatMap((station) => station.naptanIds),
  ];

  return {
    stationId,
    lineIds: lines.map(({ id }) => id),
    naptanIds: [...new Set(naptanIds)].sort(),
    hubId: hubId && hubId !== stationId ? hubId : null,
    hasTopology: topology !== undefined,
    category: railStations[0]?.step_free_category ?? null,
    stepFreeChangeMeters: changesMeters.length > 0 ? Math.max(...changesMeters) : null,
    wifi: Boolean(topology?.Wifi) || railStations.some(({ wifi }) => wifi),
    toilets: toilets.length > 0 || railStations.some((station) => station.toilets),
    toiletFeatures: listToiletFeatures(
      toilets,
      railStations.filter((station) => station.toilets),
    ),
  };
}

function listToiletFeatures(
  toilets: TopologyToilet[],
  railStations: NationalRailStation[],
): ToiletFeature[] {
  const isPresent: Record<ToiletFeature, boolean> = {
    accessible:
      toilets.some((toilet) => toilet.IsAccessible) ||
      railStations.some((station) => station.accessible_toilets),
    changingPlaces: toilets.some((toilet) => toilet.Type === 'ChangingPlaces'),
    babyChanging:
      toilets.some((toilet) => toilet.HasBabyChanging) ||
      railStations.some((station) => station.baby_changing),
    radarKey: toilets.some((toilet) => toilet.RadarKey),
    insideGates: toilets.some((toilet) => toilet.IsInsideGateLine),
    outsideGates: toilets.some((toilet) => !toilet.IsInsideGateLine),
    feeCharged: toilets.some((toilet) => toilet.IsFeeCharged),
  };
  return toiletFeatureSchema.options.filter((feature) => isPresent[feature]);
}
