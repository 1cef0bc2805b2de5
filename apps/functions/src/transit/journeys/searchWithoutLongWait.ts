import { getDurationSeconds } from './candidates';
import { getPlanEpochMs, type PlanContext } from './PlanContext';
import { MAX_WAIT_SECONDS } from './removePointlessCandidates';
import { searchTransit, type TransitLimits, type TransitResult } from './searchTransit';

const MAX_RETRY_COUNT = 3;

/**
 * At night, the earliest arrival can be the last train and then hours on a platform for the first.
 * The search is then repeated from near the end of that wait. The new results replace the first
 * unless they lose more time than the wait took.
 */
export async function searchWithoutLongWait(
  context: PlanContext,
  limits: TransitLimits,
): Promise<TransitResult> {
  const { direction } = context;
  const firstResult = await searchTransit(context, limits);
  let [fastest] = firstResult.candidates;
  if (!fastest || fastest.longestWaitSeconds <= MAX_WAIT_SECONDS) return firstResult;

  const deadlineSeconds = fastest.endSeconds + fastest.longestWaitSeconds;
  let offsetSeconds = 0;
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    const startSeconds = fastest.endSeconds - getDurationSeconds(fastest);
    offsetSeconds += startSeconds + fastest.longestWaitSeconds - MAX_WAIT_SECONDS;
    const referenceMs = getPlanEpochMs(context, direction.sign * offsetSeconds);
    const result = await searchTransit({ ...context, referenceMs }, limits);
    [fastest] = result.candidates;
    if (!fastest || offsetSeconds + fastest.endSeconds > deadlineSeconds) break;
    if (fastest.longestWaitSeconds <= MAX_WAIT_SECONDS) return result;
  }
  return firstResult;
}
