import { ARRIVAL, CAN_ALIGHT, CAN_BOARD, DEPARTURE, type CallEvent } from '../timetable';

/** Call flags in addition to the timetable's: the track next to the call is closed. */
export const CLOSED_BEFORE = 4;
export const CLOSED_AFTER = 8;

/**
 * A backward search is a forward search with time negated: it starts at the destination, "boards"
 * where the passenger alights, and minimises the negated departure time. A search time is `sign`
 * times the seconds from the reference instant of the service days.
 */
export interface Direction {
  /** Also the step to the next call of a pattern, and to the next trip. */
  sign: 1 | -1;
  boardFlag: number;
  alightFlag: number;
  /** The track by which the search reaches the call is closed. */
  closedFlag: number;
  boardEvent: CallEvent;
  alightEvent: CallEvent;
}

export const FORWARD: Direction = {
  sign: 1,
  boardFlag: CAN_BOARD,
  alightFlag: CAN_ALIGHT,
  closedFlag: CLOSED_BEFORE,
  boardEvent: DEPARTURE,
  alightEvent: ARRIVAL,
};

export const BACKWARD: Direction = {
  sign: -1,
  boardFlag: CAN_ALIGHT,
  alightFlag: CAN_BOARD,
  closedFlag: CLOSED_AFTER,
  boardEvent: ARRIVAL,
  alightEvent: DEPARTURE,
};

export function reverseDirection(direction: Direction): Direction {
  return direction === FORWARD ? BACKWARD : FORWARD;
}

/** `sign * seconds`, but never -0, which makes V8 recompile the search for floating-point times. */
export function applySign(sign: Direction['sign'], seconds: number): number {
  return Math.imul(sign, seconds);
}

export function negateSeconds(seconds: number): number {
  return applySign(-1, seconds);
}

/** Converts between travel order and search order. */
export function orderByDirection<T>(items: T[], direction: Direction): T[] {
  return direction === FORWARD ? items : [...items].reverse();
}

/** The search time at which a search in `direction` completes a ride or a journey. */
export function getEndSeconds(
  times: { departSeconds: number; arriveSeconds: number },
  { sign }: Direction,
): number {
  return sign > 0 ? times.arriveSeconds : negateSeconds(times.departSeconds);
}

/** Converts two search times to an interval in seconds from the reference instant. */
export function getInterval(
  { sign }: Direction,
  startSeconds: number,
  endSeconds: number,
): [fromSeconds: number, toSeconds: number] {
  return sign > 0
    ? [startSeconds, endSeconds]
    : [negateSeconds(endSeconds), negateSeconds(startSeconds)];
}
