import {
  ALIAS_FLAG,
  MODE_FLAGS,
  QUALIFIED_FLAG,
} from '../format/search-entries';
import type { TermTable } from '../format/term-table';

// Match levels, best first. The examples match High Street Library, Oxford.
/** "high street library" */
export const EXACT_NAME = 0;
/** "library high street" */
const REORDERED_NAME = 1;
/** "high str" */
export const NAME_PREFIX = 2;
/** "street lib" */
export const NAME_PHRASE = 3;
/** "oxford high street library" */
const NAME_AND_LOCALITY = 4;
/** "lib oxford" */
const NAME_WORDS_AND_LOCALITY = 5;
/** "high lib" */
const NAME_WORDS = 6;
/** "lib oxf" or "oxford" */
const LOCALITY_WORDS = 7;
/** "oxf" */
export const LOCALITY_PREFIX = 8;
const NO_MATCH = 9;

// Results sort by ascending tier. Each array maps a match level to its tier.
export const EXACT_CODE_TIER = 0;
const STATION_TIERS = [1, 2, 3, 3, 3, 6, 6, 7, 16];
/** "waterloo" is no more exact for Waterloo (Merseyside) than for London's. */
const QUALIFIED_STATION_TIERS = [3, 3, 3, 3, 3, 6, 6, 7, 16];
const ALIAS_TIERS = [4, 8, 8, 8, 8, 8, 8, 8, 16];
const BUS_STOP_TIERS = [5, 9, 10, 11, 12, 13, 14, 15, 17];
export const CODE_PREFIX_TIER = 18;

/**
 * In a term's mask, bit `i` says that query word `i` matches the term, and
 * bit `i + MAX_WORD_COUNT` that it matches the whole term.
 */
export const MAX_WORD_COUNT = 15;

export function getTiers(entryFlags: number): readonly number[] {
  if (entryFlags & MODE_FLAGS.bus) return BUS_STOP_TIERS;
  if (entryFlags & ALIAS_FLAG) return ALIAS_TIERS;
  return entryFlags & QUALIFIED_FLAG ? QUALIFIED_STATION_TIERS : STATION_TIERS;
}

/** Returns a function that gives an entry's match level without reading text. */
export function createEntryMatcher(
  { entryTerms, entryTermOffsets, entryNameLengths }: TermTable,
  { termMasks, wordCount }: { termMasks: Uint32Array; wordCount: number }
): (entry: number) => number {
  const allWords = (1 << wordCount) - 1;
  const lastWord = 1 << (wordCount - 1);

  return (entry) => {
    const start = entryTermOffsets[entry] ?? 0;
    const end = entryTermOffsets[entry + 1] ?? 0;
    const nameLength = entryNameLengths[entry] ?? 0;
    let nameMask = 0;
    let localityMask = 0;
    for (let index = start; index < end; index += 1) {
      const mask = termMasks[entryTerms[index] ?? 0] ?? 0;
      if (index < start + nameLength) nameMask |= mask;
      else localityMask |= mask;
    }
    if (((nameMask | localityMask) & allWords) !== allWords) return NO_MATCH;
    const hasLocalityWord = localityMask >> MAX_WORD_COUNT !== 0;
    if (nameMask === 0)
      return hasLocalityWord ? LOCALITY_WORDS : LOCALITY_PREFIX;

    let matchedTermCount = 0;
    let phraseLevel = NO_MATCH;
    // Shift-and states: the query within the name, the name within the query.
    let queryInName = 0;
    let nameInQuery = -1;
    for (let position = 0; position < nameLength; position += 1) {
      const mask = termMasks[entryTerms[start + position] ?? 0] ?? 0;
      if (mask !== 0) matchedTermCount += 1;
      queryInName = ((queryInName << 1) | 1) & mask & allWords;
      nameInQuery = (nameInQuery & (mask >> MAX_WORD_COUNT)) << 1;
      if (queryInName & lastWord && phraseLevel === NO_MATCH) {
        phraseLevel = position < wordCount ? NAME_PREFIX : NAME_PHRASE;
      }
    }

    const hasEveryWord =
      (nameMask & allWords) === allWords && matchedTermCount >= wordCount;
    if (
      hasEveryWord &&
      nameLength === wordCount &&
      nameMask >> MAX_WORD_COUNT === allWords
    ) {
      return nameInQuery === 0 ? REORDERED_NAME : EXACT_NAME;
    }
    if (phraseLevel !== NO_MATCH) return phraseLevel;
    if (nameInQuery !== 0) return NAME_AND_LOCALITY;
    if (hasLocalityWord) return NAME_WORDS_AND_LOCALITY;
    return hasEveryWord ? NAME_WORDS : LOCALITY_WORDS;
  };
}
