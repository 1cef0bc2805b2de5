import { getLondonDate, groupItems, sumPence } from '@alight/core';

import type { HistoryEntry } from './historyEntries';

export type HistoryItem =
  | { type: 'day'; key: string; date: string; faresPence: number | undefined }
  | { type: 'entry'; key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

/** Flattens `entries`, which are newest first, into a heading and rows for each London date. */
export function listHistoryItems(entries: HistoryEntry[]): HistoryItem[] {
  const entriesByDate = groupItems(entries, ({ at }) => getLondonDate(at));

  return [...entriesByDate].flatMap(([date, dayEntries]): HistoryItem[] => {
    const fares = dayEntries
      .filter(({ kind }) => kind === 'tap')
      .map(({ amountPence }) => amountPence);
    return [
      { type: 'day', key: date, date, faresPence: fares.length > 0 ? sumPence(fares) : undefined },
      ...dayEntries.map((entry, index): HistoryItem => ({
        type: 'entry',
        key: `${entry.kind}:${entry.id}`,
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ];
  });
}
