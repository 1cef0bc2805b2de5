import {
  buildBusTap,
  buildRailTap,
  buildTravelcard,
  listFares,
  parseWeekTime,
} from './tapBuilders';

describe('single fares', () => {
  test.each([
    ['mon 06:29', '310'],
    ['mon 06:30', '360'],
    ['mon 09:29', '360'],
    ['mon 09:30', '310'],
    ['mon 15:59', '310'],
    ['mon 16:00', '360'],
    ['mon 18:59', '360'],
    ['mon 19:00', '310'],
    ['sat 08:00', '310'],
  ])('zone 1 to zone 2 on %s costs %s', (weekTime, expected) => {
    expect(listFares([buildRailTap(weekTime, [1, 2])])).toEqual([expected]);
  });

  test.each([
    ['a bank holiday is off-peak', 'mon 08:00', [1, 2], { at: '2027-01-01T08:00:00Z' }, '310'],
    ['the peak follows summer time', 'mon 08:00', [1, 2], { at: '2026-06-01T05:30:00Z' }, '360'],
    ['the evening peak into zone 1 is off-peak', 'mon 17:00', [2, 1], {}, '310'],
    ['the evening peak across zone 1 is peak', 'mon 17:00', [3, 2, 1, 2, 3], {}, '390'],
    ['the evening peak within zone 1 is peak', 'mon 17:00', [1], {}, '310'],
    ['a route that avoids zone 1 is cheaper', 'mon 17:00', [3, 2, 3], {}, '250'],
    ['National Rail has its own scale', 'mon 08:00', [3, 1], { mode: 'national-rail' }, '460'],
    [
      'Tube then National Rail is a through fare',
      'mon 08:00',
      [1, 3],
      { exitMode: 'national-rail' },
      '660',
    ],
    [
      'National Rail beyond zone 6 takes the Tube scale',
      'mon 08:00',
      [8, 1],
      { mode: 'national-rail' },
      '830',
    ],
    [
      'Heathrow via zone 1 is always peak',
      'sun 12:00',
      [1, 6],
      { exit: 'Heathrow Terminal 5' },
      '590',
    ],
    [
      'Heathrow avoiding zone 1 can be off-peak',
      'sun 12:00',
      [2, 6],
      { exit: 'Heathrow Terminal 5' },
      '260',
    ],
  ])('%s', (_, weekTime, zones, fields, expected) => {
    expect(listFares([buildRailTap(weekTime, zones, fields)])).toEqual([expected]);
  });

  test('a bus fare follows the revision in force on its date', () => {
    const taps = ['2026-10-31T12:00:00Z', '2026-11-01T12:00:00Z'].map((at) =>
      buildBusTap('mon 12:00', { at }),
    );

    expect(listFares(taps)).toEqual(['175', '185']);
  });

  test('a zone outside the tables throws', () => {
    expect(() => listFares([buildRailTap('mon 08:00', [1, 10])])).toThrow('zones 1-10');
  });
});

describe('Hopper', () => {
  test('buses and trams are free for an hour after the first touch-in', () => {
    const taps = [
      buildBusTap('mon 10:00'),
      buildBusTap('mon 10:40', { mode: 'tram' }),
      buildBusTap('mon 11:00'),
      buildBusTap('mon 11:01'),
    ];

    expect(listFares(taps)).toEqual(['185', '0 hopper', '0 hopper', '185']);
  });

  test('a rail journey between two buses does not end the window', () => {
    const taps = [
      buildBusTap('mon 10:00'),
      buildRailTap('mon 10:15', [2]),
      buildBusTap('mon 10:45'),
    ];

    expect(listFares(taps)).toEqual(['185', '220', '0 hopper']);
  });
});

describe('incomplete journeys', () => {
  test.each([{ entry: null }, { exit: null }])('%j costs the maximum fare', (fields) => {
    expect(listFares([buildRailTap('mon 12:00', [1], fields)])).toEqual(['940 incomplete']);
  });

  test.each([
    [2, '0 incomplete'],
    [3, '940 incomplete'],
  ])('with a zones 1-2 Travelcard, one from zone %i is "%s"', (zone, expected) => {
    const tap = buildRailTap('mon 12:00', [zone], { exit: null });

    expect(listFares([tap], [buildTravelcard()])).toEqual([expected]);
  });
});

describe('a zones 1-2 Travelcard', () => {
  test('covers rail in its zones and every bus', () => {
    const taps = [
      buildRailTap('mon 08:00', [2, 1]),
      buildBusTap('mon 09:00'),
      buildBusTap('mon 09:10'),
    ];

    expect(listFares(taps, [buildTravelcard()])).toEqual(Array(3).fill('0 travelcard'));
  });

  test('leaves only the zones beyond it to pay', () => {
    expect(listFares([buildRailTap('mon 08:00', [1, 4])], [buildTravelcard()])).toEqual([
      '250 travelcardExtension',
    ]);
  });

  test('has no effect on a journey wholly outside it', () => {
    expect(listFares([buildRailTap('mon 08:00', [4, 5])], [buildTravelcard()])).toEqual(['250']);
  });

  test('does not cover the cable car', () => {
    const tap = buildRailTap('mon 12:00', [], { mode: 'cable-car' });

    expect(listFares([tap], [buildTravelcard()])).toEqual(['700']);
  });

  test.each([
    ['2027-01-10T23:59:00Z', '185'],
    ['2027-01-11T00:00:00Z', '0 travelcard'],
    ['2027-01-18T04:29:00Z', '0 travelcard'],
    ['2027-01-18T04:30:00Z', '185'],
  ])('for 11 to 17 January prices a bus at %s as "%s"', (at, expected) => {
    expect(listFares([buildBusTap('mon 12:00', { at })], [buildTravelcard()])).toEqual([expected]);
  });

  test('covers only the time between its payment and its refund', () => {
    const travelcard = buildTravelcard({
      paidAtMs: Date.parse(parseWeekTime('mon 12:00')),
      refundedAtMs: Date.parse(parseWeekTime('tue 12:00')),
    });
    const taps = ['mon 10:00', 'mon 14:00', 'tue 14:00'].map((weekTime) => buildBusTap(weekTime));

    expect(listFares(taps, [travelcard])).toEqual(['185', '0 travelcard', '185']);
  });
});
