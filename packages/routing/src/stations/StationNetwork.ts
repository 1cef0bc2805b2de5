import {
  getLineInfo,
  NATIONAL_RAIL_LINE_ID,
  type BoardingAccess,
  type Lift,
  type PathProfile,
} from '@alight/core';

import { createStationAccess } from './createStationAccess';
import { listInterchangeNotes } from './interchangeNotes';
import { computeCostMatrix, createCostMatrixCache } from './pathCosts';
import type { StationAccess } from './StationAccess';
import type { PackedStations, PlatformRecord, StationRecord } from './stationRecord';

const UNKNOWN_BOARDING: BoardingAccess = {
  gapMm: null,
  stepMm: null,
  boarding: [],
  levelAccessLocation: null,
  notes: [],
};

export class StationNetwork {
  private readonly stations: readonly StationRecord[];
  private readonly stationsById = new Map<string, StationRecord>();
  private readonly stationsByNaptanId = new Map<string, StationRecord>();
  private readonly stationsByStopId = new Map<string, StationRecord>();
  private readonly liftsById = new Map<string, Lift & { stationId: string }>();
  /** The costs of stations that have broken lifts. */
  private readonly costCache = createCostMatrixCache();

  constructor({ stations }: PackedStations) {
    this.stations = stations;
    for (const station of stations) {
      this.stationsById.set(station.id, station);
      for (const naptanId of station.naptanIds) this.stationsByNaptanId.set(naptanId, station);
      for (const stopId of station.layout.stopIds) this.stationsByStopId.set(stopId, station);
      for (const lift of station.lifts)
        this.liftsById.set(lift.id, { ...lift, stationId: station.id });
    }
  }

  /** In alphabetical order. */
  listStations(): readonly StationRecord[] {
    return this.stations;
  }

  findStation(stationId: string): StationRecord | undefined {
    return this.stationsById.get(stationId);
  }

  findStationByNaptanId(naptanId: string): StationRecord | undefined {
    return this.stationsById.get(naptanId) ?? this.stationsByNaptanId.get(naptanId);
  }

  listStationsInHub(hubId: string): StationRecord[] {
    return this.stations.filter((station) => station.hubId === hubId);
  }

  findStationByStopId(stopId: string): StationRecord | undefined {
    return this.stationsByStopId.get(stopId);
  }

  findLift(liftId: string): (Lift & { stationId: string }) | undefined {
    return this.liftsById.get(liftId);
  }

  /** Whether a change between the two stations, even by the street, continues the same fare. */
  isFareContinued(fromStationId: string, toStationId: string): boolean {
    const [from, to] = [this.findStation(fromStationId), this.findStation(toStationId)];
    if (!from || !to) return false;
    return (from.hubId ?? from.id) === (to.hubId ?? to.id) || from.fareLinkIds.includes(to.id);
  }

  /** A lift fault never stops a traveller who has no access option, so `unrestricted` ignores it. */
  getAccess(profile: PathProfile, brokenLiftIds: Iterable<string> = []): StationAccess {
    const excludedLiftIds = new Set(profile === 'unrestricted' ? [] : brokenLiftIds);
    return createStationAccess(this.stationsByStopId, profile, excludedLiftIds, this.costCache);
  }

  getBoarding(stopId: string, lineId: string): BoardingAccess {
    const platforms = this.findStationByStopId(stopId)?.platforms ?? [];
    const findPlatform = (platformLineId: string) =>
      platforms.find(
        (platform) => platform.stopId === stopId && platform.lineIds.includes(platformLineId),
      );

    const isNationalRail = getLineInfo(lineId).mode === 'national-rail';
    const platform = findPlatform(isNationalRail ? NATIONAL_RAIL_LINE_ID : lineId);
    if (platform) {
      const { gapMm, stepMm, boarding, levelAccessLocation, notes } = platform;
      return { gapMm, stepMm, boarding, levelAccessLocation, notes };
    }
    // Off the line's usual platforms, a ramp still applies; level boarding depends on the train.
    const methods = findPlatform(NATIONAL_RAIL_LINE_ID)?.boarding ?? [];
    return { ...UNKNOWN_BOARDING, boarding: methods.filter((method) => method !== 'level') };
  }

  /** The station's `interchangeNotes`, without the step-free routes that `brokenLiftIds` close. */
  listCurrentInterchangeNotes(station: StationRecord, brokenLiftIds: readonly string[]): string[] {
    if (!station.lifts.some(({ id }) => brokenLiftIds.includes(id)))
      return station.interchangeNotes;
    const stepFree = computeCostMatrix(station.layout, {
      profile: 'stepFree',
      brokenLiftIds: new Set(brokenLiftIds),
    });
    return listInterchangeNotes({ ...station, costs: { ...station.costs, stepFree } });
  }

  /** The platforms that are step-free from the street, but not without `brokenLiftIds`. */
  listCutOffPlatforms(stationId: string, brokenLiftIds: Iterable<string>): PlatformRecord[] {
    const access = this.getAccess('stepFree', brokenLiftIds);
    return (this.findStation(stationId)?.platforms ?? []).filter(({ stopId, isStepFree }) => {
      const walks = access.findWalks(stopId);
      return isStepFree && !(walks?.entry && walks.exit);
    });
  }
}
