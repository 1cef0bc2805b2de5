import { getLondonDate, PENCE_PER_POUND } from '@alight/core';
import { unparse } from 'papaparse';

import { listEntryTimes, type HistoryEntry } from './historyEntries';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;
const FIELDS = ['Date', 'Start', 'End', 'Description', 'Fare (£)', 'Paid (£)', 'Note', 'Card'];

/** A payment that moved no money has no amount, so that both amount columns can be summed. */
export function formatHistoryCsv(entries: HistoryEntry[], cardLabel: string): string {
  const rows = entries.map((entry) => {
    const [startTime, endTime] = listEntryTimes(entry);
    const pounds = entry.effect === 'none' ? '' : (entry.amountPence / PENCE_PER_POUND).toFixed(2);
    const amounts = entry.kind === 'tap' ? [pounds, ''] : ['', pounds];
    return [
      getLondonDate(entry.at),
      startTime,
      endTime,
      entry.title,
      ...amounts,
      entry.note?.label,
      cardLabel,
    ];
  });
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: FIELDS, data: rows }, { escapeFormulae: FORMULA_PREFIX_PATTERN })
  );
}
