const STOP_WORDS = new Set(['and', 'of', 'the']);

/** The other words that a typed word can stand for. */
const SYNONYMS = new Map([
  ['ct', ['court']],
  ['gdns', ['gardens']],
  ['gt', ['great']],
  ['intl', ['international']],
  ['jct', ['junction']],
  ['jn', ['junction']],
  ['lhr', ['heathrow']],
  ['ln', ['lane']],
  ['pk', ['park']],
  ['rd', ['road']],
  ['saint', ['st']],
  ['sq', ['square']],
  ['st', ['saint', 'street']],
  ['stn', ['station']],
  ['x', ['cross']],
]);

/** Splits a name or a query into words, without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’`ʼ]/g, '')
    .replace(/\bt([2-5])\b/g, 'terminal $1')
    .replace(/\bv ?& ?a\b/g, 'victoria and albert')
    .replace(/\btcr\b/g, 'tottenham court road')
    .replace(/&/g, ' and ')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

/** The words that a match must contain. */
export function listSearchWords(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  // "the" alone is the start of "Theydon Bois".
  return significantWords.length > 0 ? significantWords : words;
}

export function listSynonyms(word: string): string[] {
  return SYNONYMS.get(word) ?? [];
}
