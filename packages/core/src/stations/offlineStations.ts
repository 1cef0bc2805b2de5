import { z } from 'zod';

import { boardingAccessSchema } from './boarding';
import {
  stepFreeLevelSchema,
  toiletFeatureSchema,
  type StationFacilities,
  type StationSummary,
} from './station';

// Rows are tuples and equal boarding records are stored once: this file ships in the app's bundle.
const summaryRowSchema = z
  .tuple([
    z.string(),
    z.string(),
    z.number(),
    z.number(),
    z.array(z.int()),
    z.array(z.string()),
    stepFreeLevelSchema,
    z.boolean(),
    z.boolean(),
  ])
  .transform(([id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi]) => {
    return { id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi };
  });

const facilitiesRowSchema = z.tuple([
  z.array(toiletFeatureSchema),
  z.array(z.tuple([z.string(), z.array(z.string()), z.boolean().nullable(), z.int()])),
  z.array(z.string()),
]);

/** Rows are `unknown` so that each is validated when it is read, not all at start-up. */
interface OfflineStations {
  summaries: unknown[];
  facilitiesByStationId: Record<string, unknown>;
  boardings: unknown[];
}

export function encodeOfflineStations(
  stations: readonly (StationSummary & StationFacilities)[],
): OfflineStations {
  const encoded: OfflineStations = { summaries: [], facilitiesByStationId: {}, boardings: [] };
  const boardingIndexes = new Map<string, number>();

  for (const station of stations) {
    const { id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi } = station;
    encoded.summaries.push([id, name, lat, lon, zones, lineIds, stepFreeLevel, toilets, wifi]);

    const platformRows = station.platforms.map((platform) => {
      const boarding = boardingAccessSchema.parse(platform);
      const key = JSON.stringify(boarding);
      if (!boardingIndexes.has(key)) boardingIndexes.set(key, encoded.boardings.push(boarding) - 1);
      return [platform.platform, platform.lineIds, platform.isStepFree, boardingIndexes.get(key)];
    });
    encoded.facilitiesByStationId[id] = [
      station.toiletFeatures,
      platformRows,
      station.interchangeNotes,
    ];
  }
  return encoded;
}

export function decodeStationSummaries({ summaries }: OfflineStations): StationSummary[] {
  return z.array(summaryRowSchema).parse(summaries);
}

export function decodeStationFacilities(
  { facilitiesByStationId, boardings }: OfflineStations,
  stationId: string,
): StationFacilities {
  const [toiletFeatures, platformRows, interchangeNotes] = facilitiesRowSchema.parse(
    facilitiesByStationId[stationId],
  );
  const platforms = platformRows.map(([platform, lineIds, isStepFree, boardingIndex]) => ({
    ...boardingAccessSchema.parse(boardings[boardingIndex]),
    platform,
    lineIds,
    isStepFree,
  }));
  return { toiletFeatures, platforms, interchangeNotes };
}
