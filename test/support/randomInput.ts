import fc from 'fast-check';

const BOUNDARY_VALUES = [
  null,
  '',
  '__name__',
  'constructor',
  'a/b',
  '\ud800',
  'x'.repeat(5000),
  '9999-12-31',
  1e308,
  [[]],
];
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.integer(),
  fc.double(),
);

/** Lists the key path of every value nested in container. */
export function listFieldPaths(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [key],
    ...(typeof value === 'object' ? listFieldPaths(value).map((path) => [key, ...path]) : []),
  ]);
}

function replaceField(container, [key, ...remainingKeys], value) {
  const copy = structuredClone(container);
  copy[key] = remainingKeys.length > 0 ? replaceField(container[key], remainingKeys, value) : value;
  return copy;
}

/**
 * Sends a valid input with one field replaced: by each boundary value, then by seeded random ones.
 * sendInput returns { status, message }. No status may be a 5xx, and a 400 must name the field.
 */
export function assertRandomInputIsHandled({
  buildInput,
  sendInput,
  randomCount,
  extraValues = [],
}) {
  const fieldPaths = listFieldPaths(buildInput());
  const examples = fieldPaths.flatMap((path) =>
    [...BOUNDARY_VALUES, ...extraValues].map((value) => [path, value]),
  );

  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, async (path, value) => {
      const { status, message } = await sendInput(replaceField(buildInput(), path, value));

      expect(status).toBeLessThan(500);
      if (status === 400) {
        expect(message).toContain(path[0]);
      }
    }),
    { seed: 1, numRuns: examples.length + randomCount, examples, endOnFailure: true },
  );
}
