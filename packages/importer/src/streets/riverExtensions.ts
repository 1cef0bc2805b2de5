import type { LatLon } from '@alight/routing';

/**
 * The source's outline of the Thames stops at the Greater London boundary. These centre lines
 * continue it to the edges of `LONDON_BOUNDS`. They are model-drawn, through the bridges and locks,
 * and can be a few hundred metres out between them.
 */
const CENTRE_LINES: LatLon[][] = [
  [
    [51.3876, -0.4315], // Walton Bridge
    [51.382, -0.459], // Shepperton Lock
    [51.3889, -0.4864], // Chertsey Bridge
    [51.4035, -0.4915], // Laleham
    [51.4149, -0.5005], // Penton Hook Lock
    [51.422, -0.5115],
    [51.4306, -0.5113], // Staines Railway Bridge
    [51.4331, -0.517], // Staines Bridge
    [51.4384, -0.538], // Bell Weir Lock
    [51.4636, -0.569], // Old Windsor Lock
    [51.4712, -0.5842], // Albert Bridge
    [51.4925, -0.5969], // Black Potts Railway Bridge
    [51.4858, -0.6083], // Windsor Bridge
    [51.487, -0.63],
  ],
  [
    [51.4668, 0.2515],
    [51.4647, 0.2586], // Queen Elizabeth II Bridge
    [51.458, 0.283], // Greenhithe
    [51.471, 0.306], // Broadness
    [51.468, 0.322], // Grays
    [51.45, 0.35],
  ],
];

/** Each ring runs out and back, so a line across it meets two banks and no point is inside it. */
export const RIVER_EXTENSION_RINGS = CENTRE_LINES.map((line) => [
  ...line,
  ...line.toReversed().slice(1),
]);
