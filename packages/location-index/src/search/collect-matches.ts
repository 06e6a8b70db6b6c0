import { MODE_FLAGS } from '../format/search-entries';
import type { TermTable } from '../format/term-table';
import type { Interpretation } from './interpret-query';
import { createTermMatcher, type TermMatch } from './match-terms';
import {
  createEntryMatcher,
  EXACT_NAME,
  getTiers,
  MAX_WORD_COUNT,
  NAME_PREFIX,
} from './relevance';
import type { TopRows } from './top-rows';

type CollectMatches = (
  interpretations: readonly Interpretation[],
  topRows: TopRows
) => void;

function fillTermMasks(
  termMasks: Uint32Array,
  matchesByWord: readonly TermMatch[][]
): void {
  matchesByWord.forEach((matches, wordIndex) => {
    for (const { start, end, isWhole } of matches) {
      const mask = (isWhole ? (1 << MAX_WORD_COUNT) | 1 : 1) << wordIndex;
      for (let term = start; term < end; term += 1) {
        termMasks[term] = (termMasks[term] ?? 0) | mask;
      }
    }
  });
}

/** Returns the matches of the word that has the fewest postings. */
function selectRarestWord(
  { postingOffsets }: TermTable,
  matchesByWord: readonly TermMatch[][]
): TermMatch[] {
  const postingCounts = matchesByWord.map((matches) =>
    matches.reduce(
      (total, { start, end }) =>
        total + (postingOffsets[end] ?? 0) - (postingOffsets[start] ?? 0),
      0
    )
  );
  return matchesByWord[postingCounts.indexOf(Math.min(...postingCounts))] ?? [];
}

/**
 * Returns a function that adds the matches of interpretations to `topRows`. It
 * takes candidates from the rarest word and checks the others per candidate.
 */
export function createMatchCollector(table: TermTable): CollectMatches {
  const { postings, postingOffsets, entryNameLengths } = table;
  const { entryFlags, entryFirstRows, entryRowCounts } = table;
  const termMasks = new Uint32Array(table.terms.length);

  function scanPostings(
    { start, end, isWhole }: TermMatch,
    { words, modeFlags, worstMatchLevel }: Interpretation,
    { addRow, isCompetitive }: TopRows
  ): void {
    const wordCount = words.length;
    const getMatchLevel = createEntryMatcher(table, { termMasks, wordCount });
    const busFlag = MODE_FLAGS.bus;
    // Bus stops come last, in rank order. Once one is skipped, only an exact
    // name can make a later one competitive.
    const lastEntryFlag = isWhole && modeFlags & busFlag ? 0 : busFlag;

    for (let term = start; term < end; term += 1) {
      const endIndex = postingOffsets[term + 1] ?? 0;
      for (
        let index = postingOffsets[term] ?? 0;
        index < endIndex;
        index += 1
      ) {
        const entry = postings[index] ?? 0;
        const flags = entryFlags[entry] ?? 0;
        const firstRow = entryFirstRows[entry] ?? 0;
        const tiers = getTiers(flags);
        const canBeExact = isWhole && entryNameLengths[entry] === wordCount;
        const bestTier = tiers[canBeExact ? EXACT_NAME : NAME_PREFIX] ?? 0;
        if (!(flags & modeFlags && isCompetitive(bestTier, firstRow))) {
          if (flags & lastEntryFlag) break;
          continue;
        }

        const matchLevel = getMatchLevel(entry);
        if (matchLevel > worstMatchLevel) continue;
        const tier = tiers[matchLevel] ?? 0;
        const endRow = firstRow + (entryRowCounts[entry] ?? 0);
        for (let row = firstRow; row < endRow; row += 1) addRow(tier, row);
      }
    }
  }

  return (interpretations, topRows) => {
    const matchTerms = createTermMatcher(table);
    for (const interpretation of interpretations) {
      const { words, modeFlags } = interpretation;
      if (modeFlags === 0) continue;
      if (words.some((word) => matchTerms(word).length === 0)) continue;
      const matchesByWord = words.map(matchTerms);
      fillTermMasks(termMasks, matchesByWord);
      for (const match of selectRarestWord(table, matchesByWord)) {
        scanPostings(match, interpretation, topRows);
      }
      for (const { start, end } of matchesByWord.flat()) {
        termMasks.fill(0, start, end);
      }
    }
  };
}
