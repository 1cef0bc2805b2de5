import { MS_PER_MINUTE, type LiftOutage, type StationNotice } from '@alight/core';

import { buildDisruptions, isRecent, type Disruptions } from './disruptions';
import type {
  BusynessReading,
  FeedSnapshot,
  LiveDeparture,
  LiveFeed,
  StatusesByLineId,
} from './LiveFeed';
import { SnapshotCache } from './SnapshotCache';

/** A reading is taken every 5 minutes and published about 5 minutes later. */
const MAX_BUSYNESS_AGE_MS = 20 * MS_PER_MINUTE;

/** The one cache in front of the live feed. No method rejects. */
export class CachedFeed {
  private readonly lineStatuses: SnapshotCache<StatusesByLineId>;
  private readonly stationNotices: SnapshotCache<StationNotice[]>;
  private readonly liftOutages: SnapshotCache<LiftOutage[]>;
  private readonly departures: SnapshotCache<LiveDeparture[]>;
  private readonly busyness: SnapshotCache<BusynessReading | null>;

  /** Without a `liveFeed`, everything is unavailable. */
  constructor(
    private readonly liveFeed: LiveFeed | undefined,
    private readonly getNow: () => Date,
  ) {
    this.lineStatuses = new SnapshotCache(getNow);
    this.stationNotices = new SnapshotCache(getNow);
    this.liftOutages = new SnapshotCache(getNow);
    this.departures = new SnapshotCache(getNow);
    this.busyness = new SnapshotCache(getNow);
  }

  async getDisruptions(): Promise<Disruptions> {
    const [rail, bus, notices, lifts] = await Promise.all([
      this.readThrough(this.lineStatuses, 'rail', (feed) => feed.fetchLineStatuses('rail')),
      this.readThrough(this.lineStatuses, 'bus', (feed) => feed.fetchLineStatuses('bus')),
      this.readThrough(this.stationNotices, 'notices', (feed) => feed.fetchStationNotices()),
      this.readThrough(this.liftOutages, 'lifts', (feed) => feed.fetchLiftOutages()),
    ]);
    return buildDisruptions({ rail, bus, notices, lifts }, this.getNow());
  }

  async findDepartures(siteId: string): Promise<FeedSnapshot<LiveDeparture[]> | undefined> {
    const snapshot = await this.readThrough(this.departures, siteId, (feed) =>
      feed.fetchDepartures(siteId),
    );
    return isRecent(snapshot?.updatedAt, this.getNow()) ? snapshot : undefined;
  }

  async findBusyness(stationId: string): Promise<BusynessReading | undefined> {
    const snapshot = await this.readThrough(this.busyness, stationId, (feed) =>
      feed.fetchBusyness(stationId),
    );
    const reading = snapshot?.data ?? undefined;
    return isRecent(reading?.measuredAt, this.getNow(), MAX_BUSYNESS_AGE_MS) ? reading : undefined;
  }

  private async readThrough<T>(
    cache: SnapshotCache<T>,
    key: string,
    fetchSnapshot: (feed: LiveFeed) => Promise<FeedSnapshot<T>>,
  ): Promise<FeedSnapshot<T> | undefined> {
    const { liveFeed } = this;
    return liveFeed && cache.findSnapshot(key, liveFeed.cachePolicy, () => fetchSnapshot(liveFeed));
  }
}
