import SearchableMap from 'minisearch/SearchableMap';

import { listSynonyms } from './searchWords';

const SIMILARITY = { exact: 1, prefix: 0.8, oneEdit: 0.58, twoEdits: 0.45 };

export interface WordMatch {
  wordIndex: number;
  /** From 0 to 1. */
  similarity: number;
}

/** Finds the indexed words that a typed word can mean. */
export class Vocabulary {
  private readonly wordIndexes = new SearchableMap<number>();

  constructor(words: string[]) {
    words.forEach((word, wordIndex) => this.wordIndexes.set(word, wordIndex));
  }

  /** Most similar first. */
  listMatches(typedWord: string): WordMatch[] {
    const similarities = new Map<number, number>();
    const addMatch = (wordIndex: number | undefined, similarity: number) => {
      if (wordIndex !== undefined && !similarities.has(wordIndex))
        similarities.set(wordIndex, similarity);
    };

    for (const word of [typedWord, ...listSynonyms(typedWord)]) {
      addMatch(this.wordIndexes.get(word), SIMILARITY.exact);
    }
    for (const wordIndex of this.wordIndexes.atPrefix(typedWord).values()) {
      addMatch(wordIndex, SIMILARITY.prefix);
    }
    const maxEditCount = getMaxEditCount(typedWord, similarities.size > 0);
    for (const [wordIndex, editCount] of this.wordIndexes
      .fuzzyGet(typedWord, maxEditCount)
      .values()) {
      addMatch(wordIndex, editCount === 1 ? SIMILARITY.oneEdit : SIMILARITY.twoEdits);
    }

    return Array.from(similarities, ([wordIndex, similarity]) => ({ wordIndex, similarity })).sort(
      (first, second) => second.similarity - first.similarity,
    );
  }
}

/** A word that matches nothing as typed is a typing error; two swapped letters are two edits. */
function getMaxEditCount(typedWord: string, isKnownWord: boolean): number {
  // A bus stop code with one digit changed is another stop.
  if (typedWord.length < 4 || /\d/.test(typedWord)) return 0;
  const knownWordEditCount = typedWord.length === 4 ? 0 : 1;
  return isKnownWord ? knownWordEditCount : knownWordEditCount + 1;
}
