import { formatPence, formatPounds } from '../../src/fares';

test.each([
  [0, '£0.00'],
  [185, '£1.85'],
  [178_800, '£1,788.00'],
  [-120, '−£1.20'],
])('formatPence(%i) is %s', (amountPence, expected) => {
  expect(formatPence(amountPence)).toBe(expected);
});

test('formatPounds rounds to a whole pound', () => {
  expect(formatPounds(1351)).toBe('£14');
});
