import { fetchArrivals, getCountdown, updateCountdowns } from '../../src';

const ARRIVAL = { expectedAt: '2027-06-07T08:05:00Z' };

afterEach(() => jest.useRealTimers());

test.each([
  [59, { type: 'due' }],
  [60, { type: 'minutes', minutes: 1 }],
  [3599, { type: 'minutes', minutes: 59 }],
  [3600, { type: 'clockTime' }],
])('%i seconds away is %j', (secondsAway, expectedCountdown) => {
  expect(getCountdown({ secondsAway })).toEqual(expectedCountdown);
});

test('"5 min" reads "2 min" three minutes later', () => {
  const [arrival] = updateCountdowns([{ ...ARRIVAL, secondsAway: 300 }], '2027-06-07T08:03:00Z');

  expect(getCountdown(arrival)).toEqual({ type: 'minutes', minutes: 2 });
});

test('a vehicle that is still boarding stays at 0 seconds', () => {
  expect(updateCountdowns([ARRIVAL], '2027-06-07T08:05:20Z')).toMatchObject([{ secondsAway: 0 }]);
});

test('a vehicle that has left is dropped', () => {
  expect(updateCountdowns([ARRIVAL], '2027-06-07T08:06:00Z')).toEqual([]);
});

test("clockOffsetMs corrects a phone's clock that is two minutes slow", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-06-07T07:58:00Z') });
  const api = { getJson: async () => ({ serverTime: '2027-06-07T08:00:00Z' }) };

  expect((await fetchArrivals(api, 'HUBBRX')).clockOffsetMs).toBe(120_000);
});
