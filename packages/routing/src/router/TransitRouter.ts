import {
  canBoard,
  CYCLE_SHUTTLE_LINE_ID,
  getLondonClockSeconds,
  getPathProfile,
  SECONDS_PER_HOUR,
  WALKING_METERS_PER_SECOND,
  type AccessNeeds,
  type Coordinates,
  type PathProfile,
  type TransitMode,
  type TravelOptions,
  type WalkingPace,
} from '@alight/core';
import { LRUCache } from 'lru-cache';

import type { StationNetwork } from '../stations';
import { listNearbySites, type StreetNetwork } from '../streets';
import { listServiceDays, type Timetable } from '../timetable';
import { Raptor } from './Raptor';
import type { EndWalks, SearchSpace } from './SearchQuery';
import { ServiceFilter } from './ServiceFilter';
import { StationWalks } from './StationWalks';
import { buildStopFootpaths, type StopFootpaths } from './stopFootpaths';
import { TransferModel, type WalkingRates } from './TransferModel';

/** A location's `id` is that of its station or bus stop, if it is one. */
export type JourneyEnd = Coordinates & { id: string };

interface EndWalkLimits {
  /** Each applies only if those before it reach no usable stop. */
  maxDistancesMeters: number[];
  /** How much further than the nearest site a bus stop may be. */
  maxBusStopDetourMeters: number;
}

const USUAL_END_WALK_METERS = 1500;
const MAX_END_WALK_METERS = 4000;
const MAX_BUS_STOP_DETOUR_METERS = 700;
const NIGHT_START_SECONDS = 23 * SECONDS_PER_HOUR;
const NIGHT_END_SECONDS = 7 * SECONDS_PER_HOUR;
/** Lifts and escalators do not follow the pace, so it matters less inside a station. */
const STATION_TIME_FACTORS: Record<WalkingPace, number> = { slow: 1.3, average: 1, fast: 0.85 };

/** At night the nearest bus stops often have no service, so the further ones count too. */
function getEndWalkLimits(referenceMs: number, shouldWalkFurther: boolean): EndWalkLimits {
  if (shouldWalkFurther)
    return { maxDistancesMeters: [MAX_END_WALK_METERS], maxBusStopDetourMeters: Infinity };
  const clockSeconds = getLondonClockSeconds(referenceMs);
  const isNight = clockSeconds >= NIGHT_START_SECONDS || clockSeconds < NIGHT_END_SECONDS;
  return {
    maxDistancesMeters: [USUAL_END_WALK_METERS, MAX_END_WALK_METERS],
    maxBusStopDetourMeters: isNight ? Infinity : MAX_BUS_STOP_DETOUR_METERS,
  };
}

function getWalkingRates(walkingPace: WalkingPace): WalkingRates {
  return {
    secondsPerMeter: 1 / WALKING_METERS_PER_SECOND[walkingPace],
    stationTimeFactor: STATION_TIME_FACTORS[walkingPace],
    secondsPerLift: 0,
  };
}

export function isStairFree(profile: PathProfile): boolean {
  return profile === 'stepFree' || profile === 'noStairs';
}

export function isAlwaysBoardable(mode: TransitMode): boolean {
  return mode === 'bus' || mode === 'tram';
}

/** Joins the timetable, stations and streets into search spaces, and caches what they share. */
export class TransitRouter {
  readonly raptor: Raptor;
  private readonly stationWalks = new LRUCache<PathProfile, StationWalks>({
    max: 4,
    memoMethod: (profile) =>
      StationWalks.fromAccess(this.timetable, this.stations.getAccess(profile)),
  });
  private readonly footpaths = new LRUCache<boolean, StopFootpaths>({
    max: 2,
    memoMethod: (isStepFree) => this.buildFootpaths(isStepFree),
  });
  private readonly transferModels = new LRUCache<string, TransferModel, TravelOptions>({
    max: 12,
    memoMethod: (_key, _staleModel, { context }) => this.buildTransferModel(context),
  });
  private readonly boardingFilters = new LRUCache<string, ServiceFilter, AccessNeeds>({
    max: 16,
    memoMethod: (_key, _staleFilter, { context }) => this.buildBoardingFilter(context),
  });

  constructor(
    private readonly timetable: Timetable,
    private readonly stations: StationNetwork,
    private readonly streets: StreetNetwork,
  ) {
    this.raptor = new Raptor(timetable);
  }

  /**
   * The space with no disruption. Its times count from `referenceMs`, a whole second.
   * `shouldWalkFurther` is for a caller that will exclude the stops near an end.
   */
  buildSearchSpace(
    from: JourneyEnd,
    to: JourneyEnd,
    referenceMs: number,
    options: TravelOptions,
    { shouldWalkFurther = false } = {},
  ): SearchSpace {
    const { modes, access, maxGapMm, maxStepMm, avoidStaffRamp, walkingPace } = options;
    const isStepFree = isStairFree(getPathProfile(access));
    const transfers = this.transferModels.memo(`${getPathProfile(access)} ${walkingPace}`, {
      context: options,
    });
    const boardingKey = [
      access.includes('stepFreeVehicle'),
      maxGapMm,
      maxStepMm,
      avoidStaffRamp,
    ].join();
    const walkLimits = getEndWalkLimits(referenceMs, shouldWalkFurther);
    const canEnter = (stopIndex: number) => transfers.hasPassage(stopIndex, 'entry');
    const canExit = (stopIndex: number) => transfers.hasPassage(stopIndex, 'exit');
    return {
      originWalks: this.buildEndWalks(from, isStepFree, canEnter, walkLimits),
      destinationWalks: this.buildEndWalks(to, isStepFree, canExit, walkLimits),
      serviceDays: listServiceDays(referenceMs),
      filter: this.boardingFilters
        .memo(boardingKey, { context: options })
        .excludeLines(({ id, mode }) => id === CYCLE_SHUTTLE_LINE_ID || !modes.includes(mode)),
      transfers,
    };
  }

  private buildEndWalks(
    end: JourneyEnd,
    isStepFree: boolean,
    isStopUsable: (stopIndex: number) => boolean,
    { maxDistancesMeters, maxBusStopDetourMeters }: EndWalkLimits,
  ): EndWalks {
    const { timetable } = this;
    const walks = new Map<number, number>();
    for (const maxMeters of maxDistancesMeters) {
      const sites = listNearbySites(this.streets, end, { maxMeters, isStepFree });
      for (const { siteId, distanceMeters } of [...sites, { siteId: end.id, distanceMeters: 0 }]) {
        const isNear = distanceMeters <= (sites[0]?.distanceMeters ?? 0) + maxBusStopDetourMeters;
        for (const stopIndex of timetable.listStopIndexes(siteId)) {
          if (isNear || timetable.getStop(stopIndex).stationId !== null)
            walks.set(stopIndex, distanceMeters);
        }
      }
      if ([...walks.keys()].some(isStopUsable)) break;
    }
    return walks;
  }

  private buildTransferModel({ access, walkingPace }: TravelOptions): TransferModel {
    const profile = getPathProfile(access);
    const footpaths = this.footpaths.memo(isStairFree(profile));
    return new TransferModel(
      this.stationWalks.memo(profile),
      footpaths,
      getWalkingRates(walkingPace),
    );
  }

  private buildFootpaths(isStepFree: boolean): StopFootpaths {
    const { sites, footpaths } = this.streets;
    const distancesMeters = isStepFree
      ? footpaths.stepFreeDistancesMeters
      : footpaths.distancesMeters;
    return buildStopFootpaths(this.timetable, {
      ...footpaths,
      siteIds: sites.ids,
      distancesMeters,
    });
  }

  private buildBoardingFilter(needs: AccessNeeds): ServiceFilter {
    return new ServiceFilter(this.timetable).excludePlatforms(
      (platform, line) =>
        !isAlwaysBoardable(line.mode) &&
        !canBoard(this.stations.getBoarding(platform.id, line.id), needs),
    );
  }
}
