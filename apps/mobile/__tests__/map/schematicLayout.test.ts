import { listLegEndMarkers } from '../../src/components/journey-map/routeShape';
import { findSchematicRoute } from '../../src/components/journey-map/schematicRoute';
import { intersectsEdge, intersectsRect, listEdges } from '../../src/components/pan-zoom/geometry';
import { projectToFrame } from '../../src/components/pan-zoom/mapFrame';
import { placeBadges } from '../../src/components/schematic-map/badgePlacement';
import { findTapTarget } from '../../src/components/schematic-map/hitTest';
import {
  findLayoutLine,
  findLayoutStation,
  LAYOUT_BOUNDS,
  LAYOUT_LINES,
  LAYOUT_STATIONS,
  listDrawnSegments,
} from '../../src/components/schematic-map/layout';
import { listLineDisruptions } from '../../src/components/schematic-map/mapStatus';
import { findSection } from '../../src/components/schematic-map/sections';
import { placeStationLabels } from '../../src/components/schematic-map/stationLabels';
import { listVisibleStations } from '../../src/components/schematic-map/visibleStations';
import { findStation } from '../../src/data/stations';

const SCALES = [0.2, 0.3, 0.45, 0.6, 0.85, 1.4, 2];

function buildWholeMapFrame(scale) {
  return { region: LAYOUT_BOUNDS, scale, viewportRect: { x: 0, y: 0, width: 390, height: 844 } };
}

function placeLabelsAtScale(
  scale,
  { isStepFreeMode = false, minFontSize = 11, selectedStationId } = {},
) {
  const frame = buildWholeMapFrame(scale);
  return placeStationLabels(listVisibleStations(isStepFreeMode), {
    frame,
    minFontSize,
    isStepFreeMode,
    selectedStationId,
  });
}

function listUnlabelledNames(scale, options = {}) {
  const labelledIds = new Set(placeLabelsAtScale(scale, options).map(({ id }) => id));
  return listVisibleStations(options.isStepFreeMode)
    .filter(({ id }) => !labelledIds.has(id))
    .map(({ name }) => name);
}

function buildLine(id, severity, affectedSections = []) {
  return { id, mode: 'tube', statuses: [{ severity, affectedSections }] };
}

function buildRide(lineId, stationIds, mode = 'tube') {
  return { mode, lineId, fromId: stationIds[0], stops: stationIds.map((id) => ({ id })) };
}

test('every map station is in the bundled station data', () => {
  expect(LAYOUT_STATIONS.filter(({ id }) => !findStation(id))).toEqual([]);
});

describe('labels', () => {
  test.each(SCALES)('do not overlap at scale %d', (scale) => {
    const labels = placeLabelsAtScale(scale);

    const overlappingLabels = labels.filter((label) =>
      labels.some((other) => other !== label && intersectsRect(label.box, other.box)),
    );

    expect(labels.length).toBeGreaterThan(10);
    expect(overlappingLabels).toEqual([]);
  });

  test.each([
    [0.2, 11],
    [0.6, 11],
    [0.2, 16.5],
    [0.6, 16.5],
    [0.85, 16.5],
  ])('without a halo cover no track at scale %d and %d pt', (scale, minFontSize) => {
    const frame = buildWholeMapFrame(scale);
    const edges = LAYOUT_LINES.flatMap(listDrawnSegments).flatMap(({ points }) =>
      listEdges(points.map((point) => projectToFrame(point, frame))),
    );

    const coveringLabels = placeLabelsAtScale(scale, { minFontSize }).filter(
      ({ box, hasHalo }) => !hasHalo && edges.some((edge) => intersectsEdge(box, edge)),
    );

    expect(coveringLabels).toEqual([]);
  });

  test.each(SCALES)('are at least 11 pt at scale %d', (scale) => {
    expect(
      Math.min(...placeLabelsAtScale(scale).map(({ fontSize }) => fontSize)),
    ).toBeGreaterThanOrEqual(11);
  });

  test.each([0.85, 1.4, 2])('name every station at scale %d', (scale) => {
    expect(listUnlabelledNames(scale)).toEqual([]);
  });

  test('name every step-free station beside its larger marker', () => {
    expect(listUnlabelledNames(0.85, { isStepFreeMode: true })).toEqual([]);
  });

  test('name every station from scale 1.3 with large text', () => {
    expect(listUnlabelledNames(1.3, { minFontSize: 16.5 })).toEqual([]);
  });

  test('name only priority 1 stations when zoomed far out', () => {
    const priorities = placeLabelsAtScale(0.2).map(
      ({ id }) => findLayoutStation(id).label.priority,
    );

    expect(new Set(priorities)).toEqual(new Set([1]));
  });

  test("keep a gap from another station's marker where there is room", () => {
    const scale = 0.6;
    const { shapes, radius } = findLayoutStation('940GZZLUSJP');
    const markerBottom =
      projectToFrame(shapes[0].end, buildWholeMapFrame(scale)).y + radius * scale;

    const { box } = placeLabelsAtScale(scale).find(({ id }) => id === 'HUBWSM');

    expect(box.y - markerBottom).toBeGreaterThanOrEqual(3);
  });

  test('name a hub that has no clear position', () => {
    expect(listUnlabelledNames(0.3)).not.toContain("King's Cross St Pancras");
  });

  test('name the selected station at any scale', () => {
    const [label] = placeLabelsAtScale(0.2, { selectedStationId: '940GZZDLABR' });

    expect(label).toMatchObject({ lines: ['Abbey Road'], emphasis: 'strong' });
  });
});

describe('taps', () => {
  const scene = {
    frame: buildWholeMapFrame(1),
    stations: LAYOUT_STATIONS,
    labels: placeLabelsAtScale(1),
    badges: [],
  };

  test('select each station on its own marker', () => {
    const missedStations = LAYOUT_STATIONS.filter(
      ({ id, shapes }) => findTapTarget(shapes[0].start, scene)?.id !== id,
    );

    expect(missedStations).toEqual([]);
  });

  test('select a station at the far end of its label', () => {
    expect(findTapTarget({ x: -88, y: 120 }, scene)).toEqual({
      type: 'station',
      id: '940GZZLUGPK',
    });
  });

  test('select nothing in empty space', () => {
    expect(findTapTarget({ x: -1800, y: 1000 }, scene)).toBeUndefined();
  });
});

describe('status', () => {
  test('a part closure closes only its section, once for both directions', () => {
    const section = ['940GZZLUTNG', 'HUBGUN', 'HUBKWG', 'HUBRMD'];

    const [disruption] = listLineDisruptions([
      buildLine('district', 5, [section, [...section].reverse()]),
    ]);

    expect(disruption).toMatchObject({ isClosed: true, segments: { length: 3 } });
  });

  test('a part closure without a section closes no track', () => {
    expect(listLineDisruptions([buildLine('district', 5)])).toMatchObject([{ isClosed: false }]);
  });

  test('a line that is not on the diagram is ignored', () => {
    expect(listLineDisruptions([buildLine('thameslink', 6)])).toEqual([]);
  });

  test.each(SCALES)('any disrupted line has a badge at scale %d', (scale) => {
    const scene = {
      frame: buildWholeMapFrame(scale),
      stations: LAYOUT_STATIONS,
      labels: placeLabelsAtScale(scale),
      stationBadgeKinds: new Map(),
    };

    const unmarkedLineIds = LAYOUT_LINES.map(({ id }) => id).filter(
      (id) =>
        placeBadges({ ...scene, lineDisruptions: listLineDisruptions([buildLine(id, 6)]) })
          .length === 0,
    );

    expect(unmarkedLineIds).toEqual([]);
  });
});

describe('journeys', () => {
  test("a fast train's section includes the stations that it passes", () => {
    expect(findSection(findLayoutLine('metropolitan'), ['HUBHOH', '940GZZLUMPK'])).toHaveLength(5);
  });

  test.each([
    ['Bayswater', '940GZZLUBWT', -192.5],
    ['Royal Oak', '940GZZLURYO', -206.5],
  ])(
    'the Circle line from %s keeps to its own track into Edgware Road',
    (_name, stationId, expectedY) => {
      const route = findSchematicRoute([buildRide('circle', [stationId, 'HUBPAD', '940GZZLUERC'])]);

      expect(route.legEnds.at(-1).point).toEqual({ x: -375, y: expectedY });
    },
  );

  test('a journey with a bus leg is not on the diagram', () => {
    const legs = [
      buildRide('victoria', ['940GZZLUGPK', '940GZZLUOXC']),
      buildRide('73', ['a', 'b'], 'bus'),
    ];

    expect(findSchematicRoute(legs)).toBeUndefined();
  });

  test.each([
    [150, true],
    [900, false],
  ])(
    'a journey that ends with a walk of %d m is on the diagram: %s',
    (distanceMeters, expected) => {
      const legs = [
        buildRide('victoria', ['940GZZLUGPK', '940GZZLUOXC']),
        { mode: 'walking', distanceMeters },
      ];

      expect(findSchematicRoute(legs) !== undefined).toBe(expected);
    },
  );

  test('leg ends whose markers would overlap share one', () => {
    const legEnds = [0, 95, 100].map((x) => ({ point: { x, y: 0 } }));

    expect(listLegEndMarkers({ legEnds }, 14)).toEqual([
      { point: { x: 0, y: 0 } },
      { point: { x: 100, y: 0 }, endPoint: { x: 95, y: 0 } },
    ]);
  });

  test('a walk alone is not on the diagram', () => {
    expect(findSchematicRoute([{ mode: 'walking' }])).toBeUndefined();
  });
});
