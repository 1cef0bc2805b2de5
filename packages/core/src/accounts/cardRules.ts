export const CARD_NUMBER_LENGTH = 12;
export const MAX_CARD_LABEL_LENGTH = 30;
export const MAX_CARD_COUNT = 20;
export const MAX_LAST_JOURNEY_START_LENGTH = 100;
/** The longest History range, and how long a removed card's history is kept. */
export const MAX_HISTORY_DAYS = 56;

export const CARD_NUMBER_PATTERN = new RegExp(`^\\d{${CARD_NUMBER_LENGTH}}$`);

/** Removes the spaces, hyphens and dashes that people type or paste between digit groups. */
export function normalizeCardNumber(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '');
}
