import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import type { z } from 'zod';

import { DataError } from './DataError';

/** A `filePath` that ends in `.gz` is decompressed. A `DataError` names the file and the field. */
export async function readJsonFile<T>(filePath: string, schema: z.ZodType<T>): Promise<T> {
  const result = schema.safeParse(parseJson(filePath, await readFile(filePath)));
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new DataError(`${filePath}, ${path.join('.')}: ${message}`);
}

function parseJson(filePath: string, bytes: Buffer): unknown {
  try {
    return JSON.parse(
      new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes),
    );
  } catch (error) {
    throw new DataError(`${filePath}: cannot be read as JSON (${String(error)})`);
  }
}
