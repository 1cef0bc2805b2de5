import { Encoder } from 'cbor-x';

export type DatasetName = 'timetable' | 'stations' | 'streets' | 'geography' | 'places';

// `copyBuffers` detaches typed arrays from the file's buffer, so that the buffer can be collected.
const encoder = new Encoder({ tagUint8Array: true, copyBuffers: true });

export function getPackedFileName(datasetName: DatasetName): string {
  return `${datasetName}.bin`;
}

/** `data` may hold plain objects, arrays, primitives, `Map`s and typed arrays, but no class instance. */
export function encodePackedData(data: object): Uint8Array {
  return encoder.encode(data);
}

/** Packed files are build output of this same source tree, so their shape is not validated. */
export function decodePackedData<T>(bytes: Uint8Array): T {
  return encoder.decode(bytes) as T;
}
