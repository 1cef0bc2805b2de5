import { listUsableEdges, searchStationPaths, STREET_NODE } from '@alight/routing';

import { convertEdgesToRows, convertRowsToEdges } from '../../src/stations/pathRows';
import { buildStationPaths } from '../../src/stations/stationPaths';
import { listBoardings } from '../../src/stations/stationPlatforms';
import { summarizeLevelAccessLocation, summarizeNotes } from '../../src/stations/summarizeNotes';

const POINT_NAMES = ['door', 'hall', 'landing', 'passage'];
const getPointId = (name) =>
  POINT_NAMES.includes(name) ? `S-100-${name}-${POINT_NAMES.indexOf(name)}` : name;
const getAreaId = (name) => `100|${POINT_NAMES.indexOf(name)}`;

function buildService(overrides) {
  return {
    Line: 'victoria',
    MaxGap: null,
    AverageGap: null,
    MaxStep: null,
    AverageStep: null,
    LocationOfLevelAccess: '',
    AdditionalAccessibilityInformation: '',
    ...overrides,
  };
}

/** A Tube station: outside, door, hall, a lift down to the landing, a passage, one platform. */
function buildEdges({ liftNotes = '', footpaths = [] } = {}) {
  const platform = {
    stopId: 'P',
    direction: 'Northbound',
    topology: { services: [buildService()] },
  };
  const levelPairs = [
    ['outside', 'door'],
    ['door', 'hall'],
    ['landing', 'passage'],
    ['passage', 'P'],
  ];
  const topology = {
    OutsideStationUniqueId: 'outside',
    platforms: [platform.topology],
    points: POINT_NAMES.map((name) => ({
      UniqueId: getPointId(name),
      AreaName: name,
      Level: 0,
      Lat: 51.5,
      Lon: 0,
    })),
    levelPaths: levelPairs
      .map((pair) => pair.map(getPointId))
      .flatMap(([From, To]) => [
        { From, To },
        { From: To, To: From },
      ]),
    lifts: [
      {
        LiftUniqueId: 'L1',
        LiftNotes: liftNotes,
        FromAreas: [getPointId('hall')],
        IntermediateAreas: [],
        IntermediateAreas2: [],
        ToAreas: [getPointId('landing')],
      },
    ],
  };
  const structure = {
    areas: POINT_NAMES.map((name) => ({
      area_id: getAreaId(name),
      tube_lines: [],
      product_classes: [],
    })),
    footpaths: footpaths.map((row) => {
      const [from, type, minutes, to] = row.split(' ');
      return {
        from_area_id: getAreaId(from),
        to_area_id: getAreaId(to),
        type,
        duration_min: Number(minutes),
      };
    }),
  };
  return buildStationPaths([platform], topology, structure);
}

function findEntry(edges, profile, brokenLiftIds = []) {
  const usableEdges = listUsableEdges(edges, { profile, brokenLiftIds: new Set(brokenLiftIds) });
  return searchStationPaths(usableEdges, STREET_NODE).get(1);
}

describe('buildStationPaths', () => {
  test('contracts consecutive level paths and keeps their total time', () => {
    const edges = buildEdges({
      footpaths: ['door LEVEL 1 hall', 'hall ELEVATOR 3 landing', 'landing LEVEL 2 passage'],
    });

    expect(
      findEntry(edges, 'stepFree').edges.map(
        ({ type, durationSeconds }) => `${type} ${durationSeconds}`,
      ),
    ).toEqual(['level 90', 'lift 180', 'level 120']);
  });

  test.each(['ELEVATOR', 'LEVEL'])('lets no %s footpath bypass a broken lift', (type) => {
    const edges = buildEdges({ footpaths: [`door ${type} 1 passage`] });

    expect(findEntry(edges, 'noEscalators', ['L1'])).toBeUndefined();
  });

  test('keeps an escalator beside a broken lift', () => {
    const edges = buildEdges({ footpaths: ['hall ESCALATOR 2 landing'] });

    expect(findEntry(edges, 'noStairs', ['L1']).edges.map(({ type }) => type)).toContain(
      'escalator',
    );
  });

  test('does not count a stairlift as a way to avoid stairs', () => {
    const edges = buildEdges({ liftNotes: 'By stairlift', footpaths: ['hall ELEVATOR 1 landing'] });

    expect(findEntry(edges, 'noStairs')).toBeUndefined();
  });
});

test('path rows keep a one-way edge one-way', () => {
  const edges = [{ fromNode: 2, toNode: 1, type: 'escalator', durationSeconds: 60, liftId: null }];

  expect(convertRowsToEdges(convertEdgesToRows('S', edges))).toEqual(edges);
});

describe('listBoardings', () => {
  test('keeps a missing measurement null', () => {
    expect(listBoardings({ topology: { services: [buildService()] } })).toMatchObject([
      { gapMm: null, stepMm: null },
    ]);
  });

  test('separates the lines of one platform only where their step differs', () => {
    const services = [
      buildService({ Line: 'circle', MaxStep: 50 }),
      buildService({ Line: 'piccadilly', MaxStep: 160 }),
      buildService({ Line: 'district', MaxStep: 50 }),
    ];

    expect(listBoardings({ topology: { services } })).toMatchObject([
      { lineIds: ['circle', 'district'], stepMm: 50 },
      { lineIds: ['piccadilly'], stepMm: 160 },
    ]);
  });
});

test('summarizeNotes keeps the entrance and the distance of a note', () => {
  const notes = ['Use the Mill Lane entrance. An interchange requires a 240m detour'];

  expect(summarizeNotes(notes)).toEqual([
    'Step-free entrance: Mill Lane.',
    'A step-free change takes 240 m along the street.',
  ]);
});

test('summarizeLevelAccessLocation keeps the cars and the doors', () => {
  expect(summarizeLevelAccessLocation('2 centre doors on car 7')).toBe('Middle doors of car 7');
});
