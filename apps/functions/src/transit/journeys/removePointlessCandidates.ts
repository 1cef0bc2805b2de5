import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@alight/core';

import type { Candidate } from './candidates';

const MIN_DOUBLING_BACK_GAIN_SECONDS = 5 * SECONDS_PER_MINUTE;
export const MIN_WALK_SAVING_SECONDS = 5 * SECONDS_PER_MINUTE;
/** The longest wait at a change that is accepted without looking for another journey. */
export const MAX_WAIT_SECONDS = SECONDS_PER_HOUR;

/** `simpler` omits some of the candidate's rides, and the candidate gains nothing by them. */
function hasPointlessChange(
  candidate: Candidate,
  simpler: Candidate,
  shouldMinimizeLifts: boolean,
): boolean {
  return (
    candidate.rides.length > simpler.rides.length &&
    simpler.rides.every(({ lineIndex }) =>
      candidate.rides.some((ride) => ride.lineIndex === lineIndex),
    ) &&
    simpler.endSeconds - candidate.endSeconds <
      candidate.ridePenaltySeconds - simpler.ridePenaltySeconds &&
    simpler.walkSeconds - candidate.walkSeconds < MIN_WALK_SAVING_SECONDS &&
    !(shouldMinimizeLifts && candidate.liftCount < simpler.liftCount)
  );
}

/** `other` has no long wait, and loses less time than the candidate's wait takes. */
function hasPointlessWait(
  { longestWaitSeconds, endSeconds }: Candidate,
  other: Candidate,
): boolean {
  return (
    longestWaitSeconds > MAX_WAIT_SECONDS &&
    other.longestWaitSeconds <= MAX_WAIT_SECONDS &&
    other.endSeconds <= endSeconds + longestWaitSeconds
  );
}

export function removePointlessCandidates(
  candidates: Candidate[],
  shouldMinimizeLifts: boolean,
): Candidate[] {
  const directCandidates = candidates.filter(({ doublesBack }) => !doublesBack);
  const directEndSeconds = Math.min(...directCandidates.map(({ endSeconds }) => endSeconds));
  return candidates
    .filter(
      // Going past a station and back can be the only step-free way to its other platform.
      (candidate) =>
        !candidate.doublesBack ||
        candidate.endSeconds <= directEndSeconds - MIN_DOUBLING_BACK_GAIN_SECONDS,
    )
    .filter((candidate, _index, all) => !all.some((other) => hasPointlessWait(candidate, other)))
    .filter(
      (candidate, _index, all) =>
        !all.some((other) => hasPointlessChange(candidate, other, shouldMinimizeLifts)),
    );
}
