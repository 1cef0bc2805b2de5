import type { LiftOutage, LineStatus, StationNotice } from '@alight/core';

export interface FeedSnapshot<T> {
  data: T;
  /** When the operator produced `data`, which can be earlier than the request. */
  updatedAt: string;
}

export type LineGroup = 'rail' | 'bus';

/** A line with a good service has an empty list. A line that is absent was not reported. */
export type StatusesByLineId = ReadonlyMap<string, LineStatus[]>;

export interface LiveDeparture {
  lineId: string;
  platform: string;
  destination: string;
  expectedAt: string;
  /** Known for the Overground, the Elizabeth line and Thameslink. */
  scheduledAt?: string;
  isCancelled: boolean;
  /** The vehicle is delayed by an unknown time, and `expectedAt` is its timetable time. */
  hasNoEstimate?: boolean;
}

export interface BusynessReading {
  percentOfBaseline: number;
  measuredAt: string;
}

export interface CachePolicy {
  /** The minimum time between two reads of one resource, whether or not the first succeeded. */
  refreshIntervalMs: number;
  /** How long callers wait for a read before they are given the previous data. */
  maxWaitMs: number;
}

/**
 * The operator's live data, in the network's own station and line ids. Every method rejects on
 * failure, so routes read it through `CachedFeed`.
 */
export interface LiveFeed {
  readonly cachePolicy: CachePolicy;
  fetchLineStatuses(group: LineGroup): Promise<FeedSnapshot<StatusesByLineId>>;
  fetchStationNotices(): Promise<FeedSnapshot<StationNotice[]>>;
  fetchLiftOutages(): Promise<FeedSnapshot<LiftOutage[]>>;
  /** `siteId` is a station or a bus stop. Vehicles that terminate there are omitted. */
  fetchDepartures(siteId: string): Promise<FeedSnapshot<LiveDeparture[]>>;
  /** The data is `null` for a station with no reading. */
  fetchBusyness(stationId: string): Promise<FeedSnapshot<BusynessReading | null>>;
}
