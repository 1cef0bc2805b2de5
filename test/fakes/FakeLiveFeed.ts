import {
  formatLondonIso,
  getLineInfo,
  isRailLine,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@alight/core';

import type {
  FeedSnapshot,
  LineGroup,
  LiveDeparture,
  LiveFeed,
} from '../../apps/functions/src/live-feed';
import { listRunningDepartures } from '../../apps/functions/src/transit/arrivals/listRunningDepartures';
import type { Network } from '../../apps/functions/src/transit/loadNetwork';
import {
  feedScenarioSchema,
  type FeedResource,
  type FeedScenario,
  type ParsedFeedScenario,
} from './feedScenario';
import { buildLiftOutages, buildLineStatuses, buildStationNotices } from './scenarioDisruptions';

const PREDICTION_HORIZON_MS = 30 * MS_PER_MINUTE;

interface FakeLiveFeedOptions {
  network: Network;
  getNow?: () => Date;
  getScenario?: () => FeedScenario | Promise<FeedScenario>;
}

export class FakeLiveFeed implements LiveFeed {
  /** Every request reads the scenario again. */
  readonly cachePolicy = { refreshIntervalMs: 0, maxWaitMs: MS_PER_MINUTE };
  private readonly options: Required<FakeLiveFeedOptions>;

  constructor({
    network,
    getNow = () => new Date(),
    getScenario = () => ({}),
  }: FakeLiveFeedOptions) {
    this.options = { network, getNow, getScenario };
  }

  fetchLineStatuses(group: LineGroup) {
    return this.buildSnapshot('lineStatuses', (scenario) => {
      const entries = [...buildLineStatuses(this.options.network, scenario)];
      return new Map(entries.filter(([lineId]) => isRailLine(lineId) === (group === 'rail')));
    });
  }

  fetchStationNotices() {
    return this.buildSnapshot('stationNotices', (scenario) =>
      buildStationNotices(this.options.network, scenario),
    );
  }

  fetchLiftOutages() {
    return this.buildSnapshot('liftOutages', (scenario) =>
      buildLiftOutages(this.options.network, scenario),
    );
  }

  fetchDepartures(siteId: string) {
    return this.buildSnapshot('departures', (scenario, nowMs): LiveDeparture[] => {
      const arrivals = scenario.arrivals.filter(({ stopId }) => stopId === siteId);
      if (arrivals.length === 0) return this.predictFromTimetable(scenario, siteId, nowMs);
      return arrivals.map(({ stopId, secondsAway, ...departure }) => {
        const expectedAt = formatLondonIso(nowMs + secondsAway * MS_PER_SECOND);
        return {
          ...departure,
          expectedAt,
          scheduledAt: departure.isCancelled ? expectedAt : undefined,
        };
      });
    });
  }

  fetchBusyness(stationId: string) {
    return this.buildSnapshot('busyness', ({ busyness }, nowMs) => {
      const reading = busyness.find((item) => item.stationId === stationId);
      return reading
        ? { percentOfBaseline: reading.percentOfBaseline, measuredAt: formatLondonIso(nowMs) }
        : null;
    });
  }

  /** As in the real feed, Thameslink is the only National Rail operator with predictions. */
  private predictFromTimetable(
    scenario: ParsedFeedScenario,
    siteId: string,
    nowMs: number,
  ): LiveDeparture[] {
    const { network } = this.options;
    const query = { siteId, fromMs: nowMs, toMs: nowMs + PREDICTION_HORIZON_MS };
    return listRunningDepartures(network.timetable, buildLineStatuses(network, scenario), query)
      .filter(
        ({ lineId }) => lineId === 'thameslink' || getLineInfo(lineId).mode !== 'national-rail',
      )
      .map(({ departAtMs, ...departure }) => ({
        ...departure,
        expectedAt: formatLondonIso(departAtMs),
        isCancelled: false,
      }));
  }

  private async buildSnapshot<T>(
    resource: FeedResource,
    buildData: (scenario: ParsedFeedScenario, nowMs: number) => T,
  ): Promise<FeedSnapshot<T>> {
    const scenario = feedScenarioSchema.parse(await this.options.getScenario());
    if (scenario.failingResources.includes(resource))
      throw new Error(`failingResources includes ${resource}`);
    const nowMs = this.options.getNow().getTime();
    return {
      data: buildData(scenario, nowMs),
      updatedAt: formatLondonIso(nowMs - scenario.dataAgeSeconds * MS_PER_SECOND),
    };
  }
}
