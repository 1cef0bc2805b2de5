import { deflateSync } from 'node:zlib';

function encodeVarint(value) {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

function encodePacked(values) {
  return values.flatMap(encodeVarint);
}

/** Each value as the zigzag-encoded difference from the one before. */
function encodeDeltas(values) {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  return encodePacked(deltas.map((delta) => (delta < 0 ? -2 * delta - 1 : 2 * delta)));
}

/** A protocol buffer from `[fieldNumber, value]` pairs. A value is an integer, text or bytes. */
function encodeMessage(...fields) {
  return fields.flatMap(([fieldNumber, value]) => {
    if (typeof value === 'number') return encodePacked([fieldNumber * 8, value]);
    const bytes = Buffer.from(value);
    return [...encodePacked([fieldNumber * 8 + 2, bytes.length]), ...bytes];
  });
}

function encodeFileBlock(type, content) {
  const blob = encodeMessage([2, content.length], [3, deflateSync(Buffer.from(content))]);
  const header = encodeMessage([1, type], [3, blob.length]);
  return [0, 0, 0, header.length, ...header, ...blob];
}

/** The field numbers are those of OpenStreetMap's osmformat.proto and fileformat.proto. */
export function encodeOsmPbf({ nodes, ways, relations = [] }) {
  const strings = [
    '',
    ...[...ways, ...relations].flatMap(({ tags }) => Object.entries(tags).flat()),
  ];
  const encodeStrings = (texts) => encodePacked(texts.map((text) => strings.indexOf(text)));
  const encodeEntity = ({ id, tags }, ...fields) =>
    encodeMessage(
      [1, id],
      [2, encodeStrings(Object.keys(tags))],
      [3, encodeStrings(Object.values(tags))],
      ...fields,
    );

  const denseNodes = encodeMessage(
    [1, encodeDeltas(nodes.map(({ id }) => id))],
    [8, encodeDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7)))],
    [9, encodeDeltas(nodes.map(({ lon }) => Math.round(lon * 1e7)))],
  );
  const groups = [
    [2, denseNodes],
    ...ways.map((way) => [3, encodeEntity(way, [8, encodeDeltas(way.nodeIds)])]),
    ...relations.map((relation) => [
      4,
      encodeEntity(relation, [8, [0]], [9, encodeDeltas([relation.wayId])], [10, [1]]),
    ]),
  ];
  const block = encodeMessage(
    [1, encodeMessage(...strings.map((text) => [1, text]))],
    ...groups.map((group) => [2, encodeMessage(group)]),
  );
  return Buffer.from([
    ...encodeFileBlock('OSMHeader', encodeMessage([4, 'DenseNodes'])),
    ...encodeFileBlock('OSMData', block),
  ]);
}
