import { listSearchWords, splitWords } from './searchWords';

export interface NameEntry {
  name: string;
  /** Text that narrows a search without being part of the name, such as a street's borough. */
  keywords: string;
  /** Points from 0 to 60 that are added to the score of every match. */
  importance: number;
}

export const WORD_ROLES = { firstInName: 0, laterInName: 1, keyword: 2 };

/** An inverted index as plain data, so that it can be packed. */
export interface NameIndexData {
  words: string[];
  /** The postings of `words[i]` are those from `postingOffsets[i]` up to `postingOffsets[i + 1]`. */
  postingOffsets: Uint32Array;
  postingEntryIndexes: Uint32Array;
  /** One of `WORD_ROLES`. */
  postingRoles: Uint8Array;
  /** By entry index. */
  nameWordCounts: Uint8Array;
  importances: Float32Array;
}

export function buildNameIndex(entries: readonly NameEntry[]): NameIndexData {
  const postingsByWord = new Map<string, { entryIndex: number; role: number }[]>();
  const nameWordCounts = new Uint8Array(entries.length);

  entries.forEach(({ name, keywords }, entryIndex) => {
    const nameWords = listSearchWords(name);
    nameWordCounts[entryIndex] = new Set(nameWords).size;
    // A stop word is indexed as a keyword, so that it matches while it is partly typed.
    for (const word of new Set(splitWords(`${name} ${keywords}`))) {
      const wordPostings = postingsByWord.get(word) ?? [];
      wordPostings.push({ entryIndex, role: getWordRole(word, nameWords) });
      postingsByWord.set(word, wordPostings);
    }
  });

  const postingOffsets = [0];
  let postingCount = 0;
  for (const wordPostings of postingsByWord.values()) {
    postingCount += wordPostings.length;
    postingOffsets.push(postingCount);
  }
  const postings = [...postingsByWord.values()].flat();
  return {
    words: [...postingsByWord.keys()],
    postingOffsets: Uint32Array.from(postingOffsets),
    postingEntryIndexes: Uint32Array.from(postings, ({ entryIndex }) => entryIndex),
    postingRoles: Uint8Array.from(postings, ({ role }) => role),
    nameWordCounts,
    importances: Float32Array.from(entries, ({ importance }) => importance),
  };
}

function getWordRole(word: string, nameWords: string[]): number {
  if (word === nameWords[0]) return WORD_ROLES.firstInName;
  return nameWords.includes(word) ? WORD_ROLES.laterInName : WORD_ROLES.keyword;
}
