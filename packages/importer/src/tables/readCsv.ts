import { createReadStream } from 'node:fs';
import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { CsvError, parse } from 'csv-parse';
import type { z } from 'zod';

import { ColumnError, DataError } from './DataError';

/**
 * Streams `source`, so a file of any size can be read. Row 1 is the header. Cells are trimmed.
 * A `fileName` that ends in `.gz` is decompressed.
 * Throws a `DataError` that names `fileName`, the row and the column.
 */
export async function forEachCsvRow<Row>(
  source: Readable,
  fileName: string,
  rowSchema: z.ZodType<Row>,
  handleRow: (row: Row) => void,
): Promise<void> {
  let header: string[] | undefined;
  let rowNumber = 0;

  const sink = new Writable({
    objectMode: true,
    write(cells: string[], _encoding, callback) {
      try {
        rowNumber += 1;
        if (header) handleRow(parseRow(header, cells, rowSchema));
        else header = parseHeader(cells);
        callback();
      } catch (error) {
        callback(error as Error);
      }
    },
  });

  try {
    const decoders = fileName.endsWith('.gz') ? [createGunzip()] : [];
    await pipeline([
      source,
      ...decoders,
      parse({ bom: true, skip_empty_lines: true, relax_column_count: true }),
      sink,
    ]);
  } catch (error) {
    if (error instanceof ColumnError) {
      throw new DataError(
        `${fileName}, row ${rowNumber}, column ${error.column}: ${error.message}`,
      );
    }
    if (error instanceof CsvError) {
      const column = header?.[Number(error.index)] ?? Number(error.index) + 1;
      throw new DataError(
        `${fileName}, row ${Number(error.records) + 1}, column ${column}: ${error.message}`,
      );
    }
    // File system and zlib errors have a code, but do not always name the file.
    throw error instanceof Object && 'code' in error
      ? new DataError(`${fileName}: ${error}`)
      : error;
  }
  if (!header) throw new DataError(`${fileName}, row 1: expected a header, received an empty file`);
}

export async function readCsvFile<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows: Row[] = [];
  await forEachCsvRow(createReadStream(filePath), filePath, rowSchema, (row) => rows.push(row));
  return rows;
}

function parseHeader(cells: string[]): string[] {
  const header = cells.map((cell) => cell.trim());
  const duplicate = header.find((column, index) => column !== '' && header.indexOf(column) < index);
  if (duplicate) throw new ColumnError(duplicate, 'duplicate column name');
  return header;
}

function parseRow<Row>(header: string[], cells: string[], rowSchema: z.ZodType<Row>): Row {
  if (cells.length !== header.length) {
    const column = header[cells.length] ?? String(header.length + 1);
    throw new ColumnError(column, `expected ${header.length} cells, received ${cells.length}`);
  }
  const record: Record<string, string> = {};
  header.forEach((column, index) => (record[column] = cells[index]!.trim()));

  const result = rowSchema.safeParse(record);
  if (result.success) return result.data;

  const { path, message } = result.error.issues[0]!;
  const column = String(path[0]);
  const cell = record[column];
  throw new ColumnError(
    column,
    cell === undefined ? 'missing from the header' : `${message}, received ${JSON.stringify(cell)}`,
  );
}
