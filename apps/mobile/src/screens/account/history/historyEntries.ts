import {
  formatLondonTime,
  getEpochMs,
  isIncompleteTap,
  type CardHistory,
  type FareNote,
  type Payment,
  type PaymentState,
  type Tap,
} from '@alight/core';

import { MODE_ICONS } from '../../../components/ModeIcon';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../ui';
import { formatTravelcardName } from '../formatCards';

interface EntryNote {
  label: string;
  /** A note with a tone is shown as a pill; one without follows the time. */
  tone?: Tone;
}

/** A tap or a payment, in the words that both the list and the CSV export use. */
export interface HistoryEntry {
  id: string;
  kind: 'tap' | 'payment';
  at: string;
  exitAt: string | null;
  icon: IconName;
  title: string;
  amountPence: number;
  /** `credit` raised the balance. `none` moved no money, or not yet. */
  effect: 'charge' | 'credit' | 'none';
  note: EntryNote | undefined;
}

const FARE_NOTES: Record<FareNote, EntryNote> = {
  hopper: { label: 'Hopper fare' },
  dailyCap: { label: 'Daily cap reached', tone: 'success' },
  weeklyCap: { label: 'Weekly cap reached', tone: 'success' },
  travelcard: { label: 'Travelcard' },
  travelcardExtension: { label: 'Outside your Travelcard zones' },
  incomplete: { label: 'Incomplete journey', tone: 'warning' },
};

const FREE_FARE_NOTES: Partial<Record<FareNote, EntryNote>> = {
  dailyCap: { label: 'Free after daily cap' },
  weeklyCap: { label: 'Free after weekly cap' },
};

const PAYMENT_NOTES: Partial<Record<PaymentState, EntryNote>> = {
  created: { label: 'Pending', tone: 'warning' },
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

function getTapTitle(tap: Tap): string {
  const { entry, exit, mode } = tap;
  if (isIncompleteTap(tap)) {
    return entry ? `${entry}, no touch out` : `${exit ?? 'Journey'}, no touch in`;
  }
  return mode === 'tram' ? `Tram from ${entry}` : [entry, exit].filter(Boolean).join(' to ');
}

function findTapNote(tap: Tap): EntryNote | undefined {
  const note = isIncompleteTap(tap) ? 'incomplete' : tap.note;
  if (!note) {
    return undefined;
  }
  return (tap.farePence === 0 ? FREE_FARE_NOTES[note] : undefined) ?? FARE_NOTES[note];
}

function convertTap(tap: Tap): HistoryEntry {
  return {
    id: tap.id,
    kind: 'tap',
    at: tap.at,
    exitAt: tap.entry ? tap.exitAt : null,
    icon: MODE_ICONS[tap.mode],
    title: getTapTitle(tap),
    amountPence: tap.farePence,
    effect: 'charge',
    note: findTapNote(tap),
  };
}

function convertPayment({ id, createdAt, state, amountPence, travelcard }: Payment): HistoryEntry {
  const succeededEffect = travelcard ? 'charge' : 'credit';
  return {
    id,
    kind: 'payment',
    at: createdAt,
    exitAt: null,
    icon: travelcard ? 'calendar' : 'plus',
    title: travelcard ? 'Travelcard' : 'Top-up',
    amountPence,
    effect: state === 'succeeded' ? succeededEffect : 'none',
    note:
      PAYMENT_NOTES[state] ??
      (travelcard ? { label: formatTravelcardName(travelcard) } : undefined),
  };
}

/** Merges taps and payments, newest first. */
export function listHistoryEntries({ taps, payments }: CardHistory): HistoryEntry[] {
  return [...taps.map(convertTap), ...payments.map(convertPayment)].sort(
    (first, second) => getEpochMs(second.at) - getEpochMs(first.at),
  );
}

export function listEntryTimes({ at, exitAt }: HistoryEntry): string[] {
  return (exitAt ? [at, exitAt] : [at]).map(formatLondonTime);
}
