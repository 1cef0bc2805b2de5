import { addExtension, Encoder } from 'cbor-x';

export type DatasetName = 'timetable' | 'stations' | 'streets' | 'geography' | 'places';

// A packed file is the byte offset of its CBOR section, then the bytes of every typed array, each
// aligned, then the CBOR. Decoded arrays are views of the file's bytes, so loading copies nothing.
const ALIGNMENT_BYTES = 8;
const FIRST_ARRAY_TAG = 40_500;
const ARRAY_TYPES = [
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
] as const;

interface TypedArray extends ArrayBufferView {
  length: number;
}
type ArrayType = new (buffer: ArrayBuffer, byteOffset: number, length: number) => TypedArray;
type ArrayReference = [byteOffset: number, length: number];

// cbor-x's extensions are global, so the synchronous call in progress passes its state here.
let encodedArrays = new Map<number, Uint8Array>();
let encodedByteLength = 0;
let decodedBytes = new Uint8Array();

ARRAY_TYPES.forEach((Class: ArrayType, index) => {
  addExtension<TypedArray, ArrayReference>({
    Class,
    tag: FIRST_ARRAY_TAG + index,
    encode: (array, encodeReference) => encodeReference([appendArray(array), array.length]),
    decode: ([byteOffset, length]) =>
      new Class(decodedBytes.buffer, decodedBytes.byteOffset + byteOffset, length),
  });
});
const encoder = new Encoder();

export function getPackedFileName(datasetName: DatasetName): string {
  return `${datasetName}.bin`;
}

/** `data` may hold plain objects, arrays, primitives, `Map`s and typed arrays, but no class instance. */
export function encodePackedData(data: object): Uint8Array<ArrayBuffer> {
  encodedArrays = new Map();
  encodedByteLength = ALIGNMENT_BYTES;
  const cborBytes = encoder.encode(data);

  const bytes = new Uint8Array(encodedByteLength + cborBytes.length);
  new DataView(bytes.buffer).setUint32(0, encodedByteLength);
  encodedArrays.forEach((arrayBytes, byteOffset) => bytes.set(arrayBytes, byteOffset));
  bytes.set(cborBytes, encodedByteLength);
  return bytes;
}

/** Packed files are build output of this same source tree, so their shape is not validated. */
export function decodePackedData<T>(bytes: Uint8Array<ArrayBuffer>): T {
  decodedBytes = bytes;
  const cborOffset = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  return encoder.decode(bytes.subarray(cborOffset)) as T;
}

/** Returns the array's byte offset in the file. */
function appendArray({ buffer, byteOffset, byteLength }: TypedArray): number {
  const fileOffset = encodedByteLength;
  encodedArrays.set(fileOffset, new Uint8Array(buffer, byteOffset, byteLength));
  encodedByteLength += Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  return fileOffset;
}
