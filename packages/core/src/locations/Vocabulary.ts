import countEdits from 'leven';

import { listSynonyms } from './searchWords';

const SIMILARITY = { exact: 1, prefix: 0.8, oneEdit: 0.58, twoEdits: 0.45 };

interface WordMatch {
  wordIndex: number;
  /** From 0 to 1. */
  similarity: number;
}

/**
 * Finds the indexed words that a typed word can mean. It scans every word, and compares the text of
 * only those that have the typed characters. A trie of London's words takes 15 MB more.
 */
export class Vocabulary {
  private readonly characterMasks: Int32Array;

  constructor(private readonly words: string[]) {
    this.characterMasks = Int32Array.from(words, getCharacterMask);
  }

  /** Most similar first. */
  listMatches(typedWord: string): WordMatch[] {
    const similarities = new Map<number, number>();
    const addMatch = (wordIndex: number, similarity: number) =>
      similarities.set(wordIndex, Math.max(similarity, similarities.get(wordIndex) ?? 0));

    for (const spelling of [typedWord, ...listSynonyms(typedWord)]) {
      this.forEachCandidate(spelling, 0, (word, wordIndex) => {
        if (word === spelling) addMatch(wordIndex, SIMILARITY.exact);
        else if (word.startsWith(typedWord)) addMatch(wordIndex, SIMILARITY.prefix);
      });
    }

    const maxEditCount = getMaxEditCount(typedWord, similarities.size > 0);
    if (maxEditCount > 0) {
      this.forEachCandidate(typedWord, maxEditCount, (word, wordIndex) => {
        if (Math.abs(word.length - typedWord.length) > maxEditCount) return;
        const editCount = countEdits(word, typedWord);
        if (editCount > maxEditCount) return;
        addMatch(wordIndex, editCount === 1 ? SIMILARITY.oneEdit : SIMILARITY.twoEdits);
      });
    }

    return Array.from(similarities, ([wordIndex, similarity]) => ({ wordIndex, similarity })).sort(
      (first, second) => second.similarity - first.similarity,
    );
  }

  /** Skips each word that lacks more of `typedWord`'s characters than `maxEditCount` edits remove. */
  private forEachCandidate(
    typedWord: string,
    maxEditCount: number,
    handleWord: (word: string, wordIndex: number) => void,
  ): void {
    const { words, characterMasks } = this;
    const typedMask = getCharacterMask(typedWord);
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const missingMask = typedMask & ~(characterMasks[wordIndex] ?? 0);
      if (!hasAtMostBits(missingMask, maxEditCount)) continue;
      const word = words[wordIndex];
      if (word !== undefined) handleWord(word, wordIndex);
    }
  }
}

/** Sets one bit for each character. A digit shares its bit with a letter. */
function getCharacterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingMask = mask;
  // Each step clears the lowest set bit.
  for (let count = 0; count < maxBitCount; count++) remainingMask &= remainingMask - 1;
  return remainingMask === 0;
}

/** A word that matches nothing as typed is a typing error; two swapped letters are two edits. */
function getMaxEditCount(typedWord: string, isKnownWord: boolean): number {
  // A bus stop code with one digit changed is another stop.
  if (typedWord.length < 4 || /\d/.test(typedWord)) return 0;
  const knownWordEditCount = typedWord.length === 4 ? 0 : 1;
  return isKnownWord ? knownWordEditCount : knownWordEditCount + 1;
}
