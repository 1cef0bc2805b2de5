import { getEpochMs, isRailLine, MS_PER_MINUTE } from '@alight/core';
import { normalizeStopName } from '@alight/routing';
import { z } from 'zod';

import type { LiveDeparture } from '../LiveFeed';
import { findDirection, formatPlatformName } from '../platformNames';
import {
  optionalTimeField,
  parseRows,
  removeDuplicates,
  textField,
  timeField,
  type StationLookup,
} from './feedRows';

const UNKNOWN_DESTINATION = 'Check front of train';
/** One train's predictions for alternative platforms differ by up to about a minute. */
const SAME_CALL_TOLERANCE_MS = 2 * MS_PER_MINUTE;

/** From Hammersmith, the Circle line passes its terminus on this platform before its loop. */
const CIRCLE_LOOP_START = { naptanId: '940GZZLUERC', platformPattern: /platform 1$/i };

const commonFields = {
  naptanId: textField,
  platformName: textField,
  destinationNaptanId: textField,
  destinationName: textField,
  towards: textField,
};

const predictionSchema = z.object({
  ...commonFields,
  lineId: z.string().min(1),
  vehicleId: textField,
  expectedArrival: timeField,
});
type Prediction = z.infer<typeof predictionSchema>;

const boardRowSchema = z.object({
  ...commonFields,
  naptanId: z.string(),
  estimatedTimeOfDeparture: optionalTimeField,
  scheduledTimeOfDeparture: optionalTimeField,
  departureStatus: textField,
});

type CommonFields = Pick<Prediction, keyof typeof commonFields>;

/** Parses `/Arrivals`, which serves the Underground, the DLR, trams and buses. */
export function parsePredictions(body: unknown, stations: StationLookup): LiveDeparture[] {
  const predictions = parseRows(body, predictionSchema, 'arrivals')
    .filter((row) => startsCircleLoop(row) || !isTerminating(row, stations))
    .sort(
      (first, second) => getEpochMs(first.expectedArrival) - getEpochMs(second.expectedArrival),
    );

  const calls: Prediction[][] = [];
  for (const prediction of predictions) {
    const call = calls.find(([first]) => isSameCall(first!, prediction));
    if (call) call.push(prediction);
    else calls.push([prediction]);
  }
  return calls.map((rows) => buildDeparture(rows, stations));
}

/** Parses `/ArrivalDepartures`, whose rows do not name their line. */
export function parseDepartureBoard(
  body: unknown,
  lineId: string,
  stations: StationLookup,
): LiveDeparture[] {
  const departures = parseRows(body, boardRowSchema, 'departure board').flatMap((row) => {
    const expectedAt = row.estimatedTimeOfDeparture ?? row.scheduledTimeOfDeparture;
    if (!expectedAt || isTerminating(row, stations)) return [];
    return {
      lineId,
      platform: formatPlatformName(row.platformName),
      destination: getTrainDestination(row, stations),
      expectedAt,
      scheduledAt: row.scheduledTimeOfDeparture ?? undefined,
      isCancelled: ['Cancelled', 'NotStoppingAtStation'].includes(row.departureStatus),
      hasNoEstimate: row.estimatedTimeOfDeparture === null,
    };
  });
  return removeDuplicates(departures, ({ destination, scheduledAt, expectedAt }) => [
    destination,
    scheduledAt ?? expectedAt,
  ]);
}

function isTerminating(row: CommonFields, stations: StationLookup): boolean {
  const destination = stations.findStationByNaptanId(row.destinationNaptanId);
  return (
    destination !== undefined && destination.id === stations.findStationByNaptanId(row.naptanId)?.id
  );
}

function startsCircleLoop(row: Prediction): boolean {
  const { naptanId, platformPattern } = CIRCLE_LOOP_START;
  return (
    row.lineId === 'circle' &&
    row.naptanId === naptanId &&
    row.destinationNaptanId === naptanId &&
    platformPattern.test(row.platformName)
  );
}

/** A train is listed once for each platform that it might use. The DLR gives no `vehicleId`. */
function isSameCall(first: Prediction, second: Prediction): boolean {
  const isVehicleKnown = /[^0]/.test(first.vehicleId);
  const intervalMs = getEpochMs(second.expectedArrival) - getEpochMs(first.expectedArrival);
  return (
    (['naptanId', 'lineId', 'vehicleId', 'destinationName'] as const).every(
      (field) => first[field] === second[field],
    ) && intervalMs <= (isVehicleKnown ? SAME_CALL_TOLERANCE_MS : 0)
  );
}

function buildDeparture(rows: Prediction[], stations: StationLookup): LiveDeparture {
  const row = rows[0]!;
  const { lineId, expectedArrival: expectedAt } = row;
  const { platform, destination } = isRailLine(lineId)
    ? describeTrain(rows, stations)
    : describeBus(row);
  return { lineId, platform, destination, expectedAt, isCancelled: false };
}

/** A bus's `towards` describes the stop, and a stop with no letter has the text "null". */
function describeBus({ platformName, destinationName }: Prediction) {
  return {
    platform: platformName === 'null' ? '' : platformName,
    destination: normalizeStopName(destinationName),
  };
}

function describeTrain(rows: Prediction[], stations: StationLookup) {
  const row = rows[0]!;
  const isPlatformCertain = rows.every(({ platformName }) => platformName === row.platformName);
  const platform = isPlatformCertain
    ? formatPlatformName(row.platformName)
    : (findDirection(row.platformName) ?? '');
  const via = startsCircleLoop(row) ? ' via Aldgate' : '';
  return { platform, destination: getTrainDestination(row, stations) + via };
}

function getTrainDestination(row: CommonFields, stations: StationLookup): string {
  const name =
    stations.findStationByNaptanId(row.destinationNaptanId)?.name ??
    row.destinationName.replace(/ (Underground|DLR|Rail) Station$/, '');
  if (name === '')
    return /^$|check front| line$/i.test(row.towards) ? UNKNOWN_DESTINATION : row.towards;

  const via = / via .+$/.exec(row.towards)?.[0] ?? '';
  return name + via;
}
