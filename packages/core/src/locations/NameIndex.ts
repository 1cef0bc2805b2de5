import { WORD_ROLES, type NameIndexData } from './buildNameIndex';
import { listSearchWords } from './searchWords';
import { Vocabulary } from './Vocabulary';

/** Bounds the work of one query. */
const MAX_QUERY_WORD_COUNT = 8;

// A score is the entry's importance plus these points.
const SIMILARITY_POINTS = 100;
const NAME_COVERAGE_POINTS = 30;
const FIRST_WORD_POINTS = 10;
/** The share of its similarity points that a keyword earns. */
const KEYWORD_WEIGHT = 0.7;

interface NameMatch {
  entryIndex: number;
  /** Comparable between indexes. */
  score: number;
}

/** Ranks the entries in which every word of a query occurs. */
export class NameIndex {
  private readonly vocabulary: Vocabulary;
  // By entry index; reused by every query.
  private readonly scores: Float32Array;
  private readonly matchedWordCounts: Uint8Array;

  constructor(private readonly data: NameIndexData) {
    this.vocabulary = new Vocabulary(data.words);
    this.scores = new Float32Array(data.importances.length);
    this.matchedWordCounts = new Uint8Array(data.importances.length);
  }

  /** Highest score first. */
  listMatches(query: string, limit: number): NameMatch[] {
    const queryWords = [...new Set(listSearchWords(query))].slice(0, MAX_QUERY_WORD_COUNT);
    this.scores.set(this.data.importances);
    this.matchedWordCounts.fill(0);

    let entryIndexes: number[] = [];
    for (const [position, word] of queryWords.entries()) {
      entryIndexes = this.scoreWord(word, position, queryWords.length);
    }
    return this.selectTopMatches(entryIndexes, limit);
  }

  /** Adds one query word's points. Returns the entries that match it and every earlier word. */
  private scoreWord(word: string, position: number, queryWordCount: number): number[] {
    const { postingOffsets, postingEntryIndexes, postingRoles, nameWordCounts } = this.data;
    const entryIndexes: number[] = [];

    for (const { wordIndex, similarity } of this.vocabulary.listMatches(word)) {
      const wordPoints = (SIMILARITY_POINTS * similarity) / queryWordCount;
      const startIndex = postingOffsets[wordIndex] ?? 0;
      const endIndex = postingOffsets[wordIndex + 1] ?? startIndex;
      for (let postingIndex = startIndex; postingIndex < endIndex; postingIndex++) {
        const entryIndex = postingEntryIndexes[postingIndex] ?? 0;
        // A lower count missed an earlier word; a higher one already has a more similar match.
        if (this.matchedWordCounts[entryIndex] !== position) continue;

        const role = postingRoles[postingIndex];
        const nameWordCount = nameWordCounts[entryIndex] ?? 1;
        const points =
          role === WORD_ROLES.keyword
            ? wordPoints * KEYWORD_WEIGHT
            : wordPoints + (NAME_COVERAGE_POINTS * similarity) / nameWordCount;
        const isFirstWord = position === 0 && role === WORD_ROLES.firstInName;
        const score = this.scores[entryIndex] ?? 0;
        this.scores[entryIndex] = score + (isFirstWord ? points + FIRST_WORD_POINTS : points);
        this.matchedWordCounts[entryIndex] = position + 1;
        entryIndexes.push(entryIndex);
      }
    }
    return entryIndexes;
  }

  /** A one-letter query matches tens of thousands of entries: too many to sort. */
  private selectTopMatches(entryIndexes: number[], limit: number): NameMatch[] {
    const matches: NameMatch[] = [];
    let thresholdScore = -Infinity;
    for (const entryIndex of entryIndexes) {
      const score = this.scores[entryIndex] ?? 0;
      if (score <= thresholdScore) continue;
      matches.push({ entryIndex, score });
      matches.sort((first, second) => second.score - first.score).splice(limit);
      thresholdScore = matches[limit - 1]?.score ?? -Infinity;
    }
    return matches;
  }
}
