import { createReadStream } from 'node:fs';
import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { CsvError, parse } from 'csv-parse';
import type { z } from 'zod';

import { ColumnError, DataError } from './DataError';

const PARSER_OPTIONS = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  // `parseRow` checks the cell count, so that its error can name the column.
  relax_column_count: true,
};

/** What the decoder substitutes for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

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

  function handleCells(cells: string[]) {
    rowNumber += 1;
    if (cells.every((cell) => cell === '')) return;
    if (header) handleRow(parseRow(header, cells, rowSchema));
    else header = parseHeader(cells);
  }

  const sink = new Writable({
    objectMode: true,
    write(cells: string[], _encoding, callback) {
      try {
        handleCells(cells);
        callback();
      } catch (error) {
        callback(error as Error);
      }
    },
  });

  try {
    const decoders = fileName.endsWith('.gz') ? [createGunzip()] : [];
    await pipeline([source, ...decoders, parse(PARSER_OPTIONS), sink]);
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
    throw new ColumnError(
      column,
      `expected ${header.length} cells, received ${cells.length}; the header is "${header.join()}"`,
    );
  }
  const record: Record<string, string> = {};
  header.forEach((column, index) => {
    // The parser's `trim` leaves spaces inside quotes.
    const cell = cells[index]!.trim();
    if (cell.includes(REPLACEMENT_CHARACTER))
      throw new ColumnError(column, `expected UTF-8 text, received "${cell}"`);
    record[column] = cell;
  });

  const result = rowSchema.safeParse(record);
  if (result.success) return result.data;

  const { path, message } = result.error.issues[0]!;
  const column = String(path[0]);
  const cell = record[column];
  throw new ColumnError(
    column,
    cell === undefined
      ? `missing from the header "${header.join()}", which must be comma-separated`
      : `${message}, received ${JSON.stringify(cell)}`,
  );
}
