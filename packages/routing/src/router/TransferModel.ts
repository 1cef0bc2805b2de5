import type { PathCost, StationAccess } from '../stations';
import { STREET_MARGIN_SECONDS } from '../timetable';
import { EdgeList } from './durationGraph';
import type { StationWalks } from './StationWalks';
import type { StopFootpaths } from './stopFootpaths';
import { UNREACHABLE } from './StopLabels';
import { TransferGraphs } from './TransferGraphs';

/** The walk between the street and a platform. */
type Passage = 'entry' | 'exit';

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
  /** The base model's, if there is one: their times are then lower bounds. */
  readonly graphs: TransferGraphs;

  constructor(
    readonly stationWalks: StationWalks,
    readonly footpaths: StopFootpaths,
    readonly rates: WalkingRates,
    /** The model from which this one derives. None of its walks is slower. */
    private readonly baseModel?: TransferModel,
  ) {
    this.graphs =
      baseModel?.graphs ?? new TransferGraphs(stationWalks.timetable, this.listTransferEdges());
  }

  /** No rate may be lower than this model's. */
  raiseRates(rates: Partial<WalkingRates>): TransferModel {
    return this.deriveModel(this.stationWalks, { ...this.rates, ...rates });
  }

  /** `access` must allow no path that this model lacks. */
  restrictStations(stationIds: readonly string[], access: StationAccess): TransferModel {
    return this.deriveModel(this.stationWalks.replaceStations(stationIds, access), this.rates);
  }

  /** A transfer between two such stops takes exactly its time in `graphs`. */
  hasBaseTimes(stopIndex: number): boolean {
    const { baseModel } = this;
    return (
      !baseModel ||
      (this.rates === baseModel.rates &&
        this.stationWalks.findWalks(stopIndex) === baseModel.stationWalks.findWalks(stopIndex))
    );
  }

  getPathSeconds({ durationSeconds, liftCount }: PathCost): number {
    const { stationTimeFactor, secondsPerLift } = this.rates;
    return Math.ceil(durationSeconds * stationTimeFactor) + liftCount * secondsPerLift;
  }

  getStreetSeconds(distanceMeters: number): number {
    return Math.ceil(distanceMeters * this.rates.secondsPerMeter);
  }

  /** Returns 0 for a bus stop, and `UNREACHABLE` for a platform without such a path. */
  getPassageSeconds(stopIndex: number, passage: Passage): number {
    const walks = this.stationWalks.findWalks(stopIndex);
    if (!walks) return 0;
    const path = walks[passage];
    return path ? this.getPathSeconds(path) : UNREACHABLE;
  }

  hasPassage(stopIndex: number, passage: Passage): boolean {
    return this.getPassageSeconds(stopIndex, passage) < UNREACHABLE;
  }

  countLifts(stopIndex: number, passage: Passage): number {
    return this.stationWalks.findWalks(stopIndex)?.[passage]?.liftCount ?? 0;
  }

  /** Returns the quicker of the change inside the station and the walk by the street. */
  findTransfer(fromStopIndex: number, toStopIndex: number): Transfer | undefined {
    const change = this.findChange(fromStopIndex, toStopIndex);
    const streetWalk = this.findStreetWalk(fromStopIndex, toStopIndex);
    return streetWalk && streetWalk.seconds < (change?.seconds ?? UNREACHABLE)
      ? streetWalk
      : change;
  }

  private findChange(fromStopIndex: number, toStopIndex: number): Transfer | undefined {
    const changes = this.stationWalks.findWalks(fromStopIndex)?.changes;
    const change = changes?.find(({ stopIndex }) => stopIndex === toStopIndex);
    if (!change) return undefined;
    return {
      seconds: this.getPathSeconds(change),
      liftCount: change.liftCount,
      streetMeters: null,
    };
  }

  private findStreetWalk(fromStopIndex: number, toStopIndex: number): Transfer | undefined {
    const streetMeters = this.findFootpathMeters(fromStopIndex, toStopIndex);
    if (streetMeters === undefined) return undefined;
    const seconds = this.getStreetTransferSeconds(fromStopIndex, toStopIndex, streetMeters);
    const liftCount =
      this.countLifts(fromStopIndex, 'exit') + this.countLifts(toStopIndex, 'entry');
    return { seconds, liftCount, streetMeters };
  }

  private getStreetTransferSeconds(
    fromStopIndex: number,
    toStopIndex: number,
    streetMeters: number,
  ): number {
    return (
      this.getPassageSeconds(fromStopIndex, 'exit') +
      STREET_MARGIN_SECONDS +
      this.getStreetSeconds(streetMeters) +
      this.getPassageSeconds(toStopIndex, 'entry')
    );
  }

  private findFootpathMeters(fromStopIndex: number, toStopIndex: number): number | undefined {
    const { firstFootpathByStop, stopIndexes, distancesMeters } = this.footpaths;
    const endFootpath = firstFootpathByStop[fromStopIndex + 1]!;
    for (let footpath = firstFootpathByStop[fromStopIndex]!; footpath < endFootpath; footpath++) {
      if (stopIndexes[footpath] === toStopIndex) return distancesMeters[footpath];
    }
    return undefined;
  }

  private deriveModel(stationWalks: StationWalks, rates: WalkingRates): TransferModel {
    return new TransferModel(stationWalks, this.footpaths, rates, this.baseModel ?? this);
  }

  private listTransferEdges(): EdgeList {
    const { firstFootpathByStop, stopIndexes, distancesMeters } = this.footpaths;
    const edges = new EdgeList(stopIndexes.length + this.stationWalks.countChanges());
    for (let from = 0; from < firstFootpathByStop.length - 1; from++) {
      for (const change of this.stationWalks.findWalks(from)?.changes ?? []) {
        edges.addEdge(from, change.stopIndex, this.getPathSeconds(change));
      }
      for (
        let index = firstFootpathByStop[from]!;
        index < firstFootpathByStop[from + 1]!;
        index++
      ) {
        const to = stopIndexes[index]!;
        const seconds = this.getStreetTransferSeconds(from, to, distancesMeters[index]!);
        if (seconds < UNREACHABLE) edges.addEdge(from, to, seconds);
      }
    }
    return edges;
  }
}
