import { z } from 'zod';

export const LIST_SEPARATOR = ';';

type Column<T> = z.ZodType<T, string>;

export const textColumn = z.string();

export const idColumn = z.string().min(1, 'expected a value');

// `z.coerce.number()` would read an empty cell as 0.
export const integerColumn = z
  .string()
  .regex(/^-?\d+$/, 'expected an integer')
  .transform(Number);

export const numberColumn = z
  .string()
  .regex(/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i, 'expected a number')
  .transform(Number);

export const latColumn = numberColumn.pipe(z.number().min(-90).max(90));
export const lonColumn = numberColumn.pipe(z.number().min(-180).max(180));

/** Reads `1`, `true`, `yes` and their opposites, in any case. */
export const booleanColumn = z.stringbool();

/** ISO weekday numbers: `12345` is Monday to Friday. */
export const weekdaysColumn = z.string().regex(/^[1-7]+$/, 'expected digits from 1 to 7');

/** An empty cell is `null`. */
export function createNullableColumn<T>(column: Column<T>) {
  return z
    .string()
    .transform((cell) => (cell === '' ? null : cell))
    .pipe(column.nullable());
}

/** An empty cell is an empty list. */
export function createListColumn<T>(itemColumn: Column<T>) {
  return z
    .string()
    .transform((cell) => (cell === '' ? [] : cell.split(LIST_SEPARATOR)))
    .pipe(z.array(itemColumn));
}
