import { buildStationRecord, StationNetwork } from '../../src/stations';

const NODE_NAMES = ['street', 'P1', 'P2', 'hall'];
const STOP_IDS = ['P1', 'P2'];

/** Each row is a two-way edge: `<node> <type or lift:id> <seconds> <node>`. */
function buildStations(rows, { changeSeconds = [], lineIds = ['victoria', 'victoria'] } = {}) {
  const edges = rows.flatMap((row) => {
    const [firstName, label, seconds, secondName] = row.split(' ');
    const [type, liftId = null] = label.split(':');
    const [fromNode, toNode] = [NODE_NAMES.indexOf(firstName), NODE_NAMES.indexOf(secondName)];
    const edge = { fromNode, toNode, type, liftId, durationSeconds: Number(seconds) };
    return [edge, { ...edge, fromNode: toNode, toNode: fromNode }];
  });
  const liftIds = new Set(edges.flatMap(({ liftId }) => liftId ?? []));
  const station = buildStationRecord({
    id: 'S',
    naptanIds: [],
    hasLiftStatus: true,
    lifts: [...liftIds].map((id) => ({ id, name: `Lift ${id}`, notes: [] })),
    platforms: STOP_IDS.map((stopId, index) => ({
      stopId,
      lineIds: [lineIds[index]],
      isAccessKnown: true,
    })),
    layout: { stopIds: STOP_IDS, edges, changeSeconds, streetCrossingSeconds: 200 },
    indoorLinks: [],
  });
  return new StationNetwork({ stations: [station] });
}

const listIds = (lifts) => lifts.map(({ id }) => id);
const ENTRY = { toStopId: 'P1' };
const CHANGE = { fromStopId: 'P1', toStopId: 'P2' };

test.each([
  ['level', ['noStairs', 'noEscalators', 'stepFree']],
  ['declaredStepFree', ['noStairs', 'noEscalators', 'stepFree']],
  ['unlistedLift', ['noStairs', 'noEscalators']],
  ['escalator', ['noStairs']],
  ['stairs', ['noEscalators']],
  ['assumedStairs', ['noEscalators']],
  ['unknown', []],
])('a path of type %s satisfies %j', (type, expectedProfiles) => {
  const stations = buildStations([`street ${type} 60 P1`]);

  const profiles = ['noStairs', 'noEscalators', 'stepFree'].filter((profile) =>
    stations.getAccess(profile).findPath(ENTRY),
  );

  expect(profiles).toEqual(expectedProfiles);
});

test('lists the lifts of an exit in the order taken', () => {
  const stations = buildStations(['street lift:A 60 hall', 'hall lift:B 90 P1']);

  const path = stations.getAccess('stepFree').findPath({ fromStopId: 'P1' });

  expect(listIds(path.lifts)).toEqual(['B', 'A']);
});

test('with no access option, an escalator is preferred to an equally fast lift', () => {
  const stations = buildStations(['street lift:A 60 P1', 'street escalator 60 P1']);

  expect(stations.getAccess('unrestricted').findPath(ENTRY).lifts).toEqual([]);
});

describe('with a broken lift', () => {
  const stations = buildStations([
    'street lift:A 60 hall',
    'street lift:twin 60 hall',
    'hall lift:B 90 P1',
    'hall stairs 120 P1',
    'hall level 30 P2',
  ]);

  test('takes its working twin', () => {
    expect(listIds(stations.getAccess('stepFree', ['A']).findPath(ENTRY).lifts)).toEqual([
      'twin',
      'B',
    ]);
  });

  test('names no blocking lift while a twin works', () => {
    expect(stations.getAccess('stepFree', ['A']).listBlockingLifts(ENTRY)).toEqual([]);
  });

  test('does not blame a lift with a working twin when another lift blocks the path', () => {
    expect(listIds(stations.getAccess('stepFree', ['A', 'B']).listBlockingLifts(ENTRY))).toEqual([
      'B',
    ]);
  });

  test('removes the entry, the exit and the change that need it', () => {
    expect(stations.getAccess('stepFree', ['B']).findWalks('P1')).toEqual({
      entry: null,
      exit: null,
      transfers: [{ toStopId: 'P1', durationSeconds: 60, liftCount: 0 }],
    });
  });

  test('takes the stairs when only escalators are avoided', () => {
    expect(stations.getAccess('noEscalators', ['B']).findPath(ENTRY)).toMatchObject({
      durationSeconds: 180,
      stairCount: 1,
    });
  });

  test('reports only the platforms behind it as cut off', () => {
    expect(stations.listCutOffPlatforms('S', ['B']).map(({ stopId }) => stopId)).toEqual(['P1']);
  });
});

describe('an unsurveyed path', () => {
  const stations = buildStations([
    'street declaredStepFree 180 P1',
    'street lift:A 60 hall',
    'hall lift:B 90 P2',
  ]);

  test('is closed by a fault in a lift that it may take', () => {
    expect(stations.getAccess('stepFree', ['A']).findPath(ENTRY)).toBeUndefined();
  });

  test('does not depend on a lift to a Tube platform', () => {
    expect(stations.getAccess('stepFree', ['B']).findPath(ENTRY).possibleLiftIds).toEqual(['A']);
  });
});

describe('change times', () => {
  const changeSeconds = [
    [60, 180],
    [180, 60],
  ];

  test("are the timetable's without an access option", () => {
    const stations = buildStations(['P1 lift:A 300 P2'], { changeSeconds });

    expect(stations.getAccess('unrestricted').findPath(CHANGE).durationSeconds).toBe(180);
  });

  test("are never shorter than the timetable's when step-free", () => {
    const stations = buildStations(['P1 level 20 P2'], { changeSeconds });

    expect(stations.getAccess('stepFree').findPath(CHANGE).durationSeconds).toBe(180);
  });

  test('include the walk between two entrances', () => {
    const stations = buildStations(['street level 30 P1', 'street level 30 P2']);

    expect(stations.getAccess('stepFree').findPath(CHANGE).durationSeconds).toBe(260);
  });
});

test.each([
  ['level', 'level', 'full'],
  ['level', 'stairs', 'partial'],
  ['escalator', 'stairs', 'none'],
])(
  'platforms reached by %s and %s give stepFreeLevel %s',
  (firstType, secondType, expectedLevel) => {
    const stations = buildStations([`street ${firstType} 60 P1`, `street ${secondType} 60 P2`]);

    expect(stations.findStation('S').stepFreeLevel).toBe(expectedLevel);
  },
);

test('an interchange note gives the time once if the step-free route is as fast', () => {
  const stations = buildStations(['P1 lift:A 300 P2'], { lineIds: ['victoria', 'jubilee'] });

  expect(stations.findStation('S').interchangeNotes).toEqual([
    'Victoria to Jubilee: 5 min. Step-free with 1 lift.',
  ]);
});
