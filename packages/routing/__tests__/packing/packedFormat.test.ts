import { decodePackedData, encodePackedData } from '../../src';

const DATA = {
  flags: Uint8Array.of(1, 2, 3),
  stops: [{ name: 'Bank', seconds: Int32Array.of(9, -60, 90_000).subarray(1) }],
  positionsById: new Map([['bank', Float64Array.of(51.5, -0.09)]]),
};

test('packed data decodes unchanged', () => {
  expect(decodePackedData(encodePackedData(DATA))).toEqual(DATA);
});

test("a decoded typed array is a view of the file's bytes", () => {
  const bytes = encodePackedData(DATA);

  expect(decodePackedData(bytes).stops[0].seconds.buffer).toBe(bytes.buffer);
});
