import {
  findTopUpViolation,
  getMaxTopUpPence,
  getTravelcardState,
  hasDateOverlap,
  listTravelcardStartDates,
  parsePounds,
  sumPendingTopUps,
} from '../../src/accounts';

describe('top-ups', () => {
  test.each(['10', '£10', '10.00', ' £ 10 ', '10.', '10,00', '010'])(
    'reads "%s" as £10',
    (text) => {
      expect(parsePounds(text)).toBe(1000);
    },
  );

  test.each(['10.50', '', 'ten', '-10', '1e1', '10,000'])(
    '"%s" is not a whole number of pounds',
    (text) => {
      expect(findTopUpViolation(parsePounds(text))).toBe('notWholePounds');
    },
  );

  test.each([
    [400, 'outOfRange'],
    [500, undefined],
    [9000, undefined],
    [9100, 'outOfRange'],
  ])('the violation of %i pence on an empty card is %s', (amountPence, expected) => {
    expect(findTopUpViolation(amountPence)).toBe(expected);
  });

  test('£10 on a balance of £85 exceeds the limit', () => {
    expect(findTopUpViolation(1000, { balancePence: 8500, pendingPence: 0 })).toBe(
      'balanceLimitExceeded',
    );
  });

  test.each([
    ['rounds down to whole pounds', 8240, 0, 700],
    ['subtracts pending top-ups', 2000, 5000, 2000],
    ['stays at £90 for a negative balance', -300, 0, 9000],
  ])('the largest top-up %s', (_, balancePence, pendingPence, expectedPence) => {
    expect(getMaxTopUpPence({ balancePence, pendingPence })).toBe(expectedPence);
  });

  test("sumPendingTopUps counts only the card's open top-ups", () => {
    const topUp = { cardId: 'a', kind: 'topUp', state: 'pending', amountPence: 1000 };
    const payments = [
      topUp,
      { ...topUp, state: 'created' },
      { ...topUp, state: 'failed' },
      { ...topUp, cardId: 'b' },
      { ...topUp, kind: 'travelcard' },
    ];

    expect(sumPendingTopUps(payments, 'a')).toBe(2000);
  });
});

describe('Travelcards', () => {
  test("start dates run from London's today to 30 days ahead", () => {
    const dates = listTravelcardStartDates('2027-05-31T23:30:00Z');

    expect([dates[0], dates.at(-1)]).toEqual(['2027-06-01', '2027-07-01']);
  });

  test.each([
    ['2027-01-04', '2027-01-10', false],
    ['2027-01-05', '2027-01-11', true],
    ['2027-01-17', '2027-01-23', true],
    ['2027-01-18', '2027-01-24', false],
  ])('overlap of %s to %s with 11 to 17 January is %s', (startDate, endDate, expected) => {
    expect(
      hasDateOverlap({ startDate, endDate }, { startDate: '2027-01-11', endDate: '2027-01-17' }),
    ).toBe(expected);
  });

  test.each([
    [false, '2027-01-17T12:00:00Z', 'pendingCollection'],
    [true, '2027-01-18T04:29:00Z', 'active'],
    [true, '2027-01-18T04:30:00Z', 'expired'],
    [false, '2027-01-18T04:30:00Z', 'expired'],
  ])(
    'one that ends on 17 January with isCollected %s, at %s, is %s',
    (isCollected, now, expected) => {
      expect(getTravelcardState({ endDate: '2027-01-17', isCollected }, now)).toBe(expected);
    },
  );
});
