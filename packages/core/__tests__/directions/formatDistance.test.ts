import { formatDistance } from '../../src/directions';

test.each([
  [3, '10 m'],
  [44, '40 m'],
  [994, '990 m'],
  [996, '1.0 km'],
  [12_340, '12.3 km'],
])('%i metres read as "%s"', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});
