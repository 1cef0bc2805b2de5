import {
  DEFAULT_TRAVEL_OPTIONS,
  isCustomOptions,
  listLegDisruptions,
  UNLISTED_LIFTS_NOTE,
} from '../../src/journeys';

describe('isCustomOptions', () => {
  test('ignores the order of modes', () => {
    const options = { ...DEFAULT_TRAVEL_OPTIONS, modes: DEFAULT_TRAVEL_OPTIONS.modes.toReversed() };

    expect(isCustomOptions(options, DEFAULT_TRAVEL_OPTIONS)).toBe(false);
  });

  test.each([
    { modes: ['tube'] },
    { access: ['noStairs'] },
    { maxGapMm: 50 },
    { maxStepMm: 0 },
    { avoidStaffRamp: true },
    { walkingPace: 'slow' },
  ])('detects %j', (change) => {
    expect(isCustomOptions({ ...DEFAULT_TRAVEL_OPTIONS, ...change }, DEFAULT_TRAVEL_OPTIONS)).toBe(
      true,
    );
  });
});

describe('listLegDisruptions', () => {
  const plannedDisruption = { kind: 'line', title: 'Minor delays' };
  const ride = {
    mode: 'tube',
    lineId: 'victoria',
    fromId: 'A',
    toId: 'C',
    departAt: '2027-02-02T10:00:00Z',
    arriveAt: '2027-02-02T10:10:00Z',
    stops: [{ id: 'A' }, { id: 'B' }, { id: 'C' }],
    entryPath: null,
    changePath: null,
    exitPath: { lifts: [{ id: 'C-1' }], notes: [] },
    disruptions: [plannedDisruption],
  };

  function listDisruptions({ statuses = [], severity = 10, access = [], ...source }) {
    const lines = [{ id: 'victoria', severity, statuses, plannedStatuses: [] }];
    return listLegDisruptions(ride, access, {
      lines,
      stationNotices: [],
      liftOutages: [],
      ...source,
    });
  }

  function buildClosure(section) {
    return {
      severity: 5,
      validityPeriods: [{ startsAt: null, endsAt: null }],
      affectedSections: [section],
    };
  }

  test('a closed section that the ride uses blocks it', () => {
    expect(listDisruptions({ statuses: [buildClosure(['B', 'C', 'D'])] })).toMatchObject([
      { kind: 'line', isBlocking: true },
    ]);
  });

  test.each([[['C', 'D']], [['C', 'B']]])('the closed section %j does not affect it', (section) => {
    expect(listDisruptions({ statuses: [buildClosure(section)] })).toEqual([]);
  });

  test.each([
    [['noEscalators'], true],
    [[], false],
  ])('a fault of one of its lifts with access %j has isBlocking %s', (access, isBlocking) => {
    const liftOutages = [{ stationId: 'C', stationName: 'Bank', liftIds: ['C-1'] }];

    expect(listDisruptions({ access, liftOutages })).toMatchObject([
      { title: 'Lift out at Bank', isBlocking },
    ]);
  });

  test('a fault that names no lift is flagged at a station of the ride', () => {
    const liftOutages = [{ stationId: 'C', liftIds: [] }];

    expect(listDisruptions({ access: ['noStairs'], liftOutages })).toMatchObject([
      { kind: 'lift', isBlocking: false },
    ]);
  });

  test('any fault at the station is flagged on an unsurveyed path without possibleLiftIds', () => {
    const storedRide = {
      ...ride,
      exitPath: { lifts: [], notes: [UNLISTED_LIFTS_NOTE] },
      disruptions: [],
    };
    const source = {
      lines: [],
      stationNotices: [],
      liftOutages: [{ stationId: 'C', liftIds: ['C-2'] }],
    };

    expect(listLegDisruptions(storedRide, ['stepFreePlatform'], source)).toMatchObject([
      { kind: 'lift' },
    ]);
  });

  test('a notice for a station that the ride only passes is omitted', () => {
    const stationNotices = [{ stationId: 'B', effect: 'closed', startsAt: null, endsAt: null }];

    expect(listDisruptions({ stationNotices })).toEqual([]);
  });

  test('an unavailable line keeps the status that the ride was planned with', () => {
    expect(listDisruptions({ severity: null })).toEqual([plannedDisruption]);
  });
});
