import layout from '../../../../data/layout.json';
import { formatLineName, getLineInfo } from '../../src';

test('every line of the map layout has the same name, mode and colour in core', () => {
  const expectedLines = layout.lines.map(({ id, name, mode, color }) => ({
    id,
    name,
    mode,
    colour: color,
  }));

  expect(layout.lines.map(({ id }) => getLineInfo(id))).toEqual(expectedLines);
});

test.each([
  ['victoria', 'Victoria line'],
  ['elizabeth', 'Elizabeth line'],
  ['thameslink', 'Thameslink'],
  ['n29', 'Bus N29'],
  ['scs', 'Cycle shuttle'],
])('%s is called "%s"', (lineId, expectedName) => {
  expect(formatLineName(lineId)).toBe(expectedName);
});
