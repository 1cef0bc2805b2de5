import { z } from 'zod';

/** A number in a query string. `z.coerce.number()` would read an empty parameter as 0. */
export const queryNumberSchema = z.string().trim().min(1).transform(Number);
