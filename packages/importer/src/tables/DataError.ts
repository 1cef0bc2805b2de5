/** A fault in the input, which the command line reports in one line with no stack trace. */
export class DataError extends Error {
  override readonly name = 'DataError';
}

/** Thrown by a row handler. The CSV reader adds the file name and the row number. */
export class ColumnError extends Error {
  override readonly name = 'ColumnError';

  constructor(
    readonly column: string,
    message: string,
  ) {
    super(message);
  }
}
