import type { Timetable } from '../timetable';
import { orderByDirection, type Direction } from './direction';
import { buildRide, type DatedTrip, type Ride } from './Ride';
import type { SearchQuery } from './SearchQuery';
import { NO_INDEX, StopLabels } from './StopLabels';

/** The weight of walking against riding in `StopLabels.costs`. */
export const WALK_COST_FACTOR = 2;

/** The start of a ride, linked to the end of the ride before it. */
export interface Boarding extends DatedTrip {
  boardCall: number;
  previousBoardingIndex: number;
  previousAlightCall: number;
}

/**
 * The buffers of a search. Alighting and being ready to board have separate labels because
 * transfers are not transitive: a later arrival by vehicle can walk on, an earlier one on foot cannot.
 */
export class SearchState {
  readonly ready: StopLabels;
  readonly alighted: StopLabels;
  boardings: Boarding[] = [];
  deadlineSeconds = 0;

  constructor(private readonly timetable: Timetable) {
    this.ready = new StopLabels(timetable.stops.length);
    this.alighted = new StopLabels(timetable.stops.length);
  }

  resetState({ limits, deadlineSeconds }: SearchQuery): void {
    this.ready.resetLabels(limits?.ready);
    this.alighted.resetLabels(limits?.alighted);
    this.boardings = [];
    this.deadlineSeconds = deadlineSeconds;
  }

  /** Lists the rides of the `alighted` label at `stopIndex`, in travel order. */
  listRides(stopIndex: number, direction: Direction): Ride[] {
    const rides: Ride[] = [];
    let boardingIndex = this.alighted.boardingIndexes[stopIndex]!;
    let alightCall = this.alighted.alightCalls[stopIndex]!;
    while (boardingIndex !== NO_INDEX) {
      const boarding = this.boardings[boardingIndex]!;
      rides.unshift(buildRide(this.timetable, boarding, boarding.boardCall, alightCall));
      boardingIndex = boarding.previousBoardingIndex;
      alightCall = boarding.previousAlightCall;
    }
    return orderByDirection(rides, direction);
  }
}
