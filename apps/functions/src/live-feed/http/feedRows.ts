import { dateTimeSchema, formatLondonIso } from '@alight/core';
import type { StationNetwork } from '@alight/routing';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { FeedError } from '../errors';

export type StationLookup = Pick<
  StationNetwork,
  'findStationByNaptanId' | 'findLift' | 'listStationsInHub'
>;

/** Missing text is empty. The feed's text has stray spaces and line breaks. */
export const textField = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' ').trim())
  .catch('');

/** Accepts only this century. The feed writes an absent date as the year 0001. */
export const timeField = dateTimeSchema.transform((time) => formatLondonIso(time));

export const optionalTimeField = timeField.nullable().catch(null);

/** Drops invalid rows. A body with no valid row is an error: it must not read as "no disruption". */
export function parseRows<Row>(
  body: unknown,
  rowSchema: z.ZodType<Row>,
  resourceName: string,
): Row[] {
  // Errors can arrive as an object or as HTML, with HTTP 200.
  if (!Array.isArray(body))
    throw new FeedError(`${resourceName}: expected an array, received ${typeof body}`);

  const rows = body.flatMap((row) => rowSchema.safeParse(row).data ?? []);
  const invalidRowCount = body.length - rows.length;
  if (invalidRowCount > 0) {
    if (rows.length === 0)
      throw new FeedError(`${resourceName}: all ${invalidRowCount} rows are invalid`);
    logger.warn('live feed rows dropped', { resourceName, invalidRowCount });
  }
  return rows;
}

/** Keeps the first item for each key. Keys are compared by value. */
export function removeDuplicates<T>(
  items: T[],
  getKey: (item: T) => unknown = (item) => item,
): T[] {
  const itemsByKey = new Map<string, T>();
  for (const item of items) {
    const key = JSON.stringify(getKey(item));
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
