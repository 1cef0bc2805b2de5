import { act } from '@testing-library/react-native';

afterEach(() => jest.useRealTimers());

/**
 * Fakes only `Date` and intervals, which still follow real time, so that a test can skip to the
 * next poll while its requests use real sockets and timeouts. Call it before rendering.
 */
export function installPollingClock() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

export function advanceClock(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}
