import { MODE_FLAGS } from '../format/search-entries';
import type { TermTable } from '../format/term-table';
import type { Interpretation } from './interpret-query';
import { matchTerms, type TermMatch } from './match-terms';
import {
  createEntryMatcher,
  EXACT_NAME,
  getTiers,
  MAX_WORD_COUNT,
  NAME_PREFIX,
} from './relevance';
import type { TopRows } from './top-rows';

type CollectMatches = (
  interpretation: Interpretation,
  topRows: TopRows
) => void;

function fillTermMasks(
  termMasks: Uint32Array,
  matchesByWord: readonly TermMatch[][]
): void {
  termMasks.fill(0);
  matchesByWord.forEach((matches, wordIndex) => {
    for (const { start, end, isWhole } of matches) {
      const mask = (isWhole ? (1 << MAX_WORD_COUNT) | 1 : 1) << wordIndex;
      for (let term = start; term < end; term += 1) {
        termMasks[term] = (termMasks[term] ?? 0) | mask;
      }
    }
  });
}

/** Returns the term ids of the word that has the fewest postings. */
function selectRarestTerms(
  { postingOffsets }: TermTable,
  matchesByWord: readonly TermMatch[][]
): Set<number> {
  const postingCounts = matchesByWord.map((matches) =>
    matches.reduce(
      (total, { start, end }) =>
        total + (postingOffsets[end] ?? 0) - (postingOffsets[start] ?? 0),
      0
    )
  );
  const wordIndex = postingCounts.indexOf(Math.min(...postingCounts));
  const terms = new Set<number>();
  for (const { start, end } of matchesByWord[wordIndex] ?? []) {
    for (let term = start; term < end; term += 1) terms.add(term);
  }
  return terms;
}

/**
 * Returns a function that adds an interpretation's matches to `topRows`. It
 * takes candidates from the rarest word and checks the others per candidate.
 */
export function createMatchCollector(table: TermTable): CollectMatches {
  const { postings, postingOffsets, entryNameLengths } = table;
  const { entryFlags, entryFirstRows, entryRowCounts } = table;
  const termMasks = new Uint32Array(table.terms.length);

  return ({ words, modeFlags, worstMatchLevel }, { addRow, isCompetitive }) => {
    const matchesByWord: TermMatch[][] = [];
    for (const word of words) {
      const matches = matchTerms(table, word);
      if (matches.length === 0) return;
      matchesByWord.push(matches);
    }
    fillTermMasks(termMasks, matchesByWord);
    const wordCount = words.length;
    const getMatchLevel = createEntryMatcher(table, { termMasks, wordCount });
    const excludedBusFlag = MODE_FLAGS.bus & ~modeFlags;

    selectRarestTerms(table, matchesByWord).forEach((term) => {
      const end = postingOffsets[term + 1] ?? 0;
      for (let index = postingOffsets[term] ?? 0; index < end; index += 1) {
        const entry = postings[index] ?? 0;
        const flags = entryFlags[entry] ?? 0;
        if (flags & excludedBusFlag) break;
        if (!(flags & modeFlags)) continue;

        const firstRow = entryFirstRows[entry] ?? 0;
        const bestLevel =
          entryNameLengths[entry] === wordCount ? EXACT_NAME : NAME_PREFIX;
        const tiers = getTiers(flags);
        if (!isCompetitive(tiers[bestLevel] ?? 0, firstRow)) continue;

        const matchLevel = getMatchLevel(entry);
        if (matchLevel > worstMatchLevel) continue;
        const tier = tiers[matchLevel] ?? 0;
        const endRow = firstRow + (entryRowCounts[entry] ?? 0);
        for (let row = firstRow; row < endRow; row += 1) addRow(tier, row);
      }
    });
  };
}
