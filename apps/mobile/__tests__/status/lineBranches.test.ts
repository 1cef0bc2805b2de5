import { LAYOUT_LINES, LAYOUT_STATIONS } from '../../src/components/schematic-map/layout';
import { listDistinctSections, listLineBranches } from '../../src/screens/status/lineBranches';

test.each(LAYOUT_LINES.map(({ id }) => id))(
  'the branches of %s cover all of its stations',
  (lineId) => {
    const expectedIds = LAYOUT_STATIONS.filter(({ lineIds }) => lineIds.includes(lineId)).map(
      ({ id }) => id,
    );

    expect(new Set(listLineBranches(lineId).flat())).toEqual(new Set(expectedIds));
  },
);

test('a line with no junction is one branch', () => {
  expect(listLineBranches('victoria')).toHaveLength(1);
});

test('a section that is reversed or contained in another is listed once', () => {
  const affectedSections = [
    ['B', 'C'],
    ['A', 'B', 'C'],
    ['C', 'B', 'A'],
    ['X', 'Y'],
  ];

  expect(listDistinctSections({ affectedSections })).toEqual([
    ['A', 'B', 'C'],
    ['X', 'Y'],
  ]);
});
