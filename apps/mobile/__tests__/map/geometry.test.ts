import { intersectsEdge } from '../../src/components/pan-zoom/geometry';

const RECT = { x: 0, y: 0, width: 10, height: 10 };

test.each([
  ['passes through it', { x: -5, y: 5 }, { x: 15, y: 5 }, true],
  ['is inside it', { x: 2, y: 2 }, { x: 3, y: 3 }, true],
  ['crosses a corner', { x: -2, y: 4 }, { x: 4, y: -2 }, true],
  ['passes a corner', { x: -4, y: 2 }, { x: 2, y: -4 }, false],
  ['ends before it', { x: -5, y: 5 }, { x: -1, y: 5 }, false],
])('intersectsEdge of a rectangle and an edge that %s', (_description, start, end, expected) => {
  expect(intersectsEdge(RECT, { start, end })).toBe(expected);
});
