import { listSearchWords, listSynonyms, MS_PER_DAY } from '@alight/core';

import type { LedgerDocument } from '../database/documents';
import { ForbiddenError, RateLimitError } from '../http';

/** Counted for each card number, because accounts cost nothing to create. */
const MAX_FAILURES_PER_DAY = 3;
const GENERIC_WORDS = new Set(['bus', 'route', 'station', 'stn', 'stop']);

function listNameWords(name: string): string[] {
  return [...new Set(listSearchWords(name))].filter((word) => !GENERIC_WORDS.has(word));
}

/** Accepts "kings x" for "King's Cross St. Pancras" and "38" for "Bus 38", but not "park". */
function matchesLocation(answer: string, location: string): boolean {
  const locationWords = listNameWords(location);
  const matchedWords = listNameWords(answer).map((word) =>
    [word, ...listSynonyms(word)].find((candidate) => locationWords.includes(candidate)),
  );
  return (
    !matchedWords.includes(undefined) &&
    new Set(matchedWords).size >= Math.min(2, locationWords.length)
  );
}

function listRecentFailureTimes(ledger: LedgerDocument, now: Date): number[] {
  return ledger.verificationFailureTimesMs.filter((timeMs) => timeMs > now.getTime() - MS_PER_DAY);
}

/** Returns whether lastJourneyStart proves possession. An unused card needs no proof. */
export function verifyLastJourney(
  ledger: LedgerDocument,
  lastJourneyStart: string | undefined,
  now: Date,
): boolean {
  if (!ledger.lastTap) {
    return true;
  }
  if (listRecentFailureTimes(ledger, now).length >= MAX_FAILURES_PER_DAY) {
    throw new RateLimitError(
      `lastJourneyStart was wrong ${MAX_FAILURES_PER_DAY} times in 24 hours`,
      'verificationLocked',
    );
  }
  if (!lastJourneyStart) {
    throw new ForbiddenError(
      'lastJourneyStart is required for a card that has been used',
      'verificationRequired',
    );
  }
  return matchesLocation(lastJourneyStart, ledger.lastTap.location);
}

export function addVerificationFailure(ledger: LedgerDocument, now: Date): LedgerDocument {
  const verificationFailureTimesMs = [...listRecentFailureTimes(ledger, now), now.getTime()];
  return { ...ledger, verificationFailureTimesMs };
}
