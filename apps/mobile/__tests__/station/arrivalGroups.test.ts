import { listReachableArrivals } from '../../src/components/arrivals/arrivalGroups';

const DUE_TRAIN = { lineId: 'victoria', destination: 'Brixton', secondsAway: 30 };
const LATER_TRAIN = { ...DUE_TRAIN, secondsAway: 240 };

test('omits a departure that leaves before the walk ends', () => {
  expect(listReachableArrivals([DUE_TRAIN, LATER_TRAIN], 3)).toEqual([LATER_TRAIN]);
});

test('keeps every departure when the walk reaches none', () => {
  expect(listReachableArrivals([DUE_TRAIN, LATER_TRAIN], 5)).toEqual([DUE_TRAIN, LATER_TRAIN]);
});
