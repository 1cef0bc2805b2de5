import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import { z } from 'zod';

import { LIST_SEPARATOR } from './columns';
import { DataError } from './DataError';
import { readCsvFile } from './readCsv';

/** One CSV file of a dataset. The full and the built-in network share its schema. */
export interface Table<Row> {
  fileName: string;
  columnNames: string[];
  rowSchema: z.ZodType<Row>;
}

export type RowOf<T> = T extends Table<infer Row> ? Row : never;

export function defineTable<Shape extends z.ZodRawShape>(
  fileName: string,
  columns: Shape,
): Table<z.output<z.ZodObject<Shape>>> {
  const rowSchema: z.ZodObject<Shape> = z.object(columns);
  return { fileName, columnNames: Object.keys(columns), rowSchema };
}

export function readTable<Row>(directory: string, table: Table<Row>): Promise<Row[]> {
  return readCsvFile(join(directory, table.fileName), table.rowSchema);
}

export async function writeTable<Row>(
  directory: string,
  table: Table<Row>,
  rows: Iterable<NoInfer<Row>>,
): Promise<void> {
  const cast = { boolean: (value: boolean) => (value ? '1' : '0'), object: formatList };
  await pipeline(
    Readable.from(rows),
    stringify({ header: true, columns: table.columnNames, cast }),
    createWriteStream(join(directory, table.fileName)),
  );
}

function formatList(list: object): string {
  const items = Object.values(list).map(String);
  const invalidItem = items.find((item) => item.includes(LIST_SEPARATOR));
  if (invalidItem)
    throw new DataError(
      `A list item must not contain "${LIST_SEPARATOR}", received "${invalidItem}"`,
    );
  return items.join(LIST_SEPARATOR);
}
