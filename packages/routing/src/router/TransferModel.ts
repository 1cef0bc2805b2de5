import type { PathCost, StationAccess } from '../stations';
import { STREET_MARGIN_SECONDS } from '../timetable';
import { FORWARD, type Direction } from './direction';
import type { Change, StationWalks } from './StationWalks';
import type { StopFootpaths } from './stopFootpaths';
import { UNREACHABLE } from './StopLabels';
import { buildWalkGraph, type TransferVisitor, type WalkGraph } from './walkGraph';

export interface WalkingRates {
  secondsPerMeter: number;
  /** Multiplies the time of walks inside stations. */
  stationTimeFactor: number;
  /** A penalty, in addition to the time that a lift takes. */
  secondsPerLift: number;
}

/** The walk between two rides. */
export interface Transfer {
  seconds: number;
  liftCount: number;
  /** `null` for a change inside a station. */
  streetMeters: number | null;
}

/** The time of every walk to, from and between stops, for one traveller. */
export class TransferModel {
  /** By stop index: 0 for a bus stop, `UNREACHABLE` for a platform without a usable path. */
  readonly entrySeconds: Int32Array;
  readonly exitSeconds: Int32Array;
  private readonly isPlatform: Uint8Array;
  private readonly walkGraphs = new Map<Direction, WalkGraph>();

  constructor(
    readonly stationWalks: StationWalks,
    readonly footpaths: StopFootpaths,
    readonly rates: WalkingRates,
    /** A model in which no walk is slower than in this one. */
    private readonly baseModel?: TransferModel,
  ) {
    const stopCount = footpaths.firstFootpathByStop.length - 1;
    this.entrySeconds = new Int32Array(stopCount);
    this.exitSeconds = new Int32Array(stopCount);
    this.isPlatform = new Uint8Array(stopCount);
    for (const stopIndex of stationWalks.listPlatformIndexes()) {
      const { entry, exit } = stationWalks.findWalks(stopIndex)!;
      this.entrySeconds[stopIndex] = entry ? this.getPathSeconds(entry) : UNREACHABLE;
      this.exitSeconds[stopIndex] = exit ? this.getPathSeconds(exit) : UNREACHABLE;
      this.isPlatform[stopIndex] = 1;
    }
  }

  /** No rate may be lower than this model's. */
  raiseRates(rates: Partial<WalkingRates>): TransferModel {
    return new TransferModel(this.stationWalks, this.footpaths, { ...this.rates, ...rates }, this);
  }

  /** `access` must allow no path that this model lacks. */
  restrictStations(stationIds: readonly string[], access: StationAccess): TransferModel {
    const stationWalks = this.stationWalks.replaceStations(stationIds, access);
    return new TransferModel(stationWalks, this.footpaths, this.rates, this);
  }

  /** Lower bounds on the transfers. The street margin is left out: bus hop times spend it. */
  getMinimumWalks(direction: Direction): WalkGraph {
    if (this.baseModel) return this.baseModel.getMinimumWalks(direction);
    const graph =
      this.walkGraphs.get(direction) ??
      buildWalkGraph(this.isPlatform.length, (stopIndex, visitor) =>
        this.visitTransfers(stopIndex, direction, 0, visitor),
      );
    this.walkGraphs.set(direction, graph);
    return graph;
  }

  getPathSeconds({ durationSeconds, liftCount }: PathCost): number {
    const { stationTimeFactor, secondsPerLift } = this.rates;
    return Math.ceil(durationSeconds * stationTimeFactor) + liftCount * secondsPerLift;
  }

  getStreetSeconds(distanceMeters: number): number {
    return Math.ceil(distanceMeters * this.rates.secondsPerMeter);
  }

  countLifts(stopIndex: number, walk: 'entry' | 'exit'): number {
    return this.stationWalks.findWalks(stopIndex)?.[walk]?.liftCount ?? 0;
  }

  /** Visits every transfer from the stop, in search order. `marginSeconds` applies by the street. */
  visitTransfers(
    stopIndex: number,
    direction: Direction,
    marginSeconds: number,
    visitor: TransferVisitor,
  ): void {
    if (this.isPlatform[stopIndex]) {
      for (const change of this.stationWalks.listChanges(stopIndex, direction)) {
        visitor.visitTransfer(stopIndex, change.stopIndex, this.getPathSeconds(change));
      }
    }

    const { firstFootpathByStop, stopIndexes, distancesMeters } = this.footpaths;
    const toStreetSeconds = direction.sign > 0 ? this.exitSeconds : this.entrySeconds;
    const fromStreetSeconds = direction.sign > 0 ? this.entrySeconds : this.exitSeconds;
    const leaveSeconds = toStreetSeconds[stopIndex]! + marginSeconds;
    const endFootpath = firstFootpathByStop[stopIndex + 1]!;
    for (let footpath = firstFootpathByStop[stopIndex]!; footpath < endFootpath; footpath++) {
      const toStopIndex = stopIndexes[footpath]!;
      const streetSeconds = this.getStreetSeconds(distancesMeters[footpath]!);
      visitor.visitTransfer(
        stopIndex,
        toStopIndex,
        leaveSeconds + streetSeconds + fromStreetSeconds[toStopIndex]!,
      );
    }
  }

  /** Returns the quicker of the change inside the station and the walk by the street. */
  getTransfer(fromStopIndex: number, toStopIndex: number): Transfer {
    const streetMeters = this.findFootpathMeters(fromStopIndex, toStopIndex);
    const change = this.findChange(fromStopIndex, toStopIndex);
    const changeSeconds = change ? this.getPathSeconds(change) : UNREACHABLE;
    if (streetMeters !== undefined) {
      const seconds =
        this.exitSeconds[fromStopIndex]! +
        STREET_MARGIN_SECONDS +
        this.getStreetSeconds(streetMeters) +
        this.entrySeconds[toStopIndex]!;
      const liftCount =
        this.countLifts(fromStopIndex, 'exit') + this.countLifts(toStopIndex, 'entry');
      if (seconds < changeSeconds) return { seconds, liftCount, streetMeters };
    }
    if (!change)
      throw new Error(`no transfer from stopIndex ${fromStopIndex} to stopIndex ${toStopIndex}`);
    return { seconds: changeSeconds, liftCount: change.liftCount, streetMeters: null };
  }

  private findChange(fromStopIndex: number, toStopIndex: number): Change | undefined {
    const changes = this.stationWalks.listChanges(fromStopIndex, FORWARD);
    return changes.find(({ stopIndex }) => stopIndex === toStopIndex);
  }

  private findFootpathMeters(fromStopIndex: number, toStopIndex: number): number | undefined {
    const { firstFootpathByStop, stopIndexes, distancesMeters } = this.footpaths;
    const first = firstFootpathByStop[fromStopIndex]!;
    const offset = stopIndexes
      .subarray(first, firstFootpathByStop[fromStopIndex + 1])
      .indexOf(toStopIndex);
    return offset < 0 ? undefined : distancesMeters[first + offset];
  }
}
