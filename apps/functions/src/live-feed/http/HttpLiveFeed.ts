import {
  getEpochMs,
  getLineInfo,
  formatLondonIso,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  TRANSIT_MODES,
} from '@alight/core';
import type { StationNetwork, StationRecord } from '@alight/routing';
import * as logger from 'firebase-functions/logger';
import { RateLimiter } from 'limiter';

import { FeedThrottledError } from '../errors';
import type { FeedSnapshot, LineGroup, LiveDeparture, LiveFeed } from '../LiveFeed';
import { FeedClient, type FeedClientOptions } from './FeedClient';
import { removeDuplicates } from './feedRows';
import { parseBusyness } from './parseBusyness';
import { parseDepartureBoard, parsePredictions } from './parseDepartures';
import { parseLineStatuses } from './parseLineStatuses';
import { parseLiftOutages, parseStationNotices } from './parseStationStatus';

const RAIL_MODES = TRANSIT_MODES.filter((mode) => mode !== 'bus').join(',');
const METRO_NAPTAN_PREFIX = '940G';
const TUBE_NAPTAN_PREFIX = '940GZZLU';
const RAIL_NAPTAN_PREFIX = '910G';

const REQUESTS_PER_MINUTE = { withKey: 500, withoutKey: 50 };
/** The four network-wide resources, each read at most four times in any minute, are not throttled. */
const RESERVED_REQUESTS_PER_MINUTE = 16;
const LIMITER_WINDOW_MS = 15 * MS_PER_SECOND;
/** Any one minute overlaps this many of the limiter's fixed windows. */
const WINDOWS_PER_MINUTE = MS_PER_MINUTE / LIMITER_WINDOW_MS + 1;

interface HttpLiveFeedOptions extends FeedClientOptions {
  network: { readonly stations: StationNetwork };
  /** This instance's share of the feed's rate limit. Defaults to the whole limit. */
  requestsPerMinute?: number;
}

/** Reads the format of TfL's Unified API from `baseUrl`. */
export class HttpLiveFeed implements LiveFeed {
  readonly cachePolicy = { refreshIntervalMs: 20 * MS_PER_SECOND, maxWaitMs: 2 * MS_PER_SECOND };
  private readonly client: FeedClient;
  private readonly stopLimiter: RateLimiter;

  constructor(private readonly options: HttpLiveFeedOptions) {
    const { requestsPerMinute = REQUESTS_PER_MINUTE[options.appKey ? 'withKey' : 'withoutKey'] } =
      options;
    const stopRequestsPerMinute = Math.max(0, requestsPerMinute - RESERVED_REQUESTS_PER_MINUTE);
    this.client = new FeedClient(options);
    this.stopLimiter = new RateLimiter({
      tokensPerInterval: Math.floor(stopRequestsPerMinute / WINDOWS_PER_MINUTE),
      interval: LIMITER_WINDOW_MS,
    });
  }

  private get stations(): StationNetwork {
    return this.options.network.stations;
  }

  fetchLineStatuses(group: LineGroup) {
    // Affected sections need `detail`, which would multiply the size of the response for buses.
    const path =
      group === 'bus' ? '/Line/Mode/bus/Status' : `/Line/Mode/${RAIL_MODES}/Status?detail=true`;
    return this.client.fetchSnapshot(path, (body) =>
      parseLineStatuses(body, this.stations, this.options.getNow()),
    );
  }

  fetchStationNotices() {
    return this.client.fetchSnapshot(`/StopPoint/Mode/${RAIL_MODES}/Disruption`, (body) =>
      parseStationNotices(body, this.stations),
    );
  }

  fetchLiftOutages() {
    return this.client.fetchSnapshot('/Disruptions/Lifts/v2', (body) =>
      parseLiftOutages(body, this.stations),
    );
  }

  /** An interchange takes several requests. If only some fail, their lines are omitted. */
  async fetchDepartures(siteId: string): Promise<FeedSnapshot<LiveDeparture[]>> {
    const station = this.stations.findStation(siteId);
    const results = await Promise.allSettled(
      station ? this.startStationRequests(station) : [this.fetchPredictions(siteId)],
    );
    const snapshots = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );

    const failure = results.find((result) => result.status === 'rejected');
    if (failure && snapshots.length === 0) throw failure.reason;
    if (failure)
      logger.warn('live departures are incomplete', { siteId, cause: String(failure.reason) });

    const updateTimesMs = snapshots.map(({ updatedAt }) => getEpochMs(updatedAt));
    return {
      // Two NaPTAN ids of one station can share a board.
      data: removeDuplicates(snapshots.map(({ data }) => data)).flat(),
      updatedAt: formatLondonIso(Math.min(this.options.getNow().getTime(), ...updateTimesMs)),
    };
  }

  async fetchBusyness(stationId: string) {
    const station = this.stations.findStation(stationId);
    const naptanId = station && findCrowdingNaptanId(station);
    if (!naptanId) return { data: null, updatedAt: formatLondonIso(this.options.getNow()) };
    return this.fetchThrottled(`/crowding/${naptanId}/Live`, parseBusyness);
  }

  private startStationRequests(station: StationRecord) {
    const boardLineIds = station.lineIds.filter(hasDepartureBoard);
    return [
      ...listNaptanIds(station, METRO_NAPTAN_PREFIX).map((naptanId) =>
        this.fetchPredictions(naptanId),
      ),
      ...listNaptanIds(station, RAIL_NAPTAN_PREFIX).flatMap((naptanId) =>
        boardLineIds.map((lineId) => this.fetchBoard(naptanId, lineId)),
      ),
    ];
  }

  private fetchPredictions(naptanId: string) {
    return this.fetchThrottled(`/StopPoint/${encodeURIComponent(naptanId)}/Arrivals`, (body) =>
      parsePredictions(body, this.stations),
    );
  }

  private fetchBoard(naptanId: string, lineId: string) {
    return this.fetchThrottled(
      `/StopPoint/${naptanId}/ArrivalDepartures?lineIds=${lineId}`,
      (body) => parseDepartureBoard(body, lineId, this.stations),
    );
  }

  private async fetchThrottled<T>(
    path: string,
    parseBody: (body: unknown) => T,
  ): Promise<FeedSnapshot<T>> {
    if (!this.stopLimiter.tryRemoveTokens(1)) {
      throw new FeedThrottledError(`GET ${path} was not sent: requestsPerMinute is exhausted`);
    }
    return this.client.fetchSnapshot(path, parseBody);
  }
}

function listNaptanIds({ naptanIds }: StationRecord, prefix: string): string[] {
  return naptanIds.filter((naptanId) => naptanId.startsWith(prefix));
}

function hasDepartureBoard(lineId: string): boolean {
  return (
    lineId === 'thameslink' || ['overground', 'elizabeth-line'].includes(getLineInfo(lineId).mode)
  );
}

/** Crowding is measured only at Underground and Elizabeth line stations. */
function findCrowdingNaptanId(station: StationRecord): string | undefined {
  const elizabethIds = station.lineIds.includes('elizabeth')
    ? listNaptanIds(station, RAIL_NAPTAN_PREFIX)
    : [];
  return listNaptanIds(station, TUBE_NAPTAN_PREFIX)[0] ?? elizabethIds[0];
}
