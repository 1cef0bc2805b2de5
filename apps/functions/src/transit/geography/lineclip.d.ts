// The package ships no types.
declare module 'lineclip' {
  type Position = [x: number, y: number];
  type ClipBox = [minX: number, minY: number, maxX: number, maxY: number];

  export function clipPolyline(points: Position[], box: ClipBox): Position[][];
  export function clipPolygon(points: Position[], box: ClipBox): Position[];
}
