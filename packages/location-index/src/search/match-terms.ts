import type { Range } from '../format/columns';
import { findEqualRange, findPrefixRange } from '../format/ordering';
import type { TermTable } from '../format/term-table';
import { matchWithOneEdit } from '../text/edit-distance';
import { listPrefixSynonyms, listSynonyms } from '../text/synonyms';
import type { QueryWord } from './interpret-query';

/** With one edit, a shorter word is the prefix of too many terms. */
const MIN_FUZZY_PREFIX_LENGTH = 5;

/** Consecutive term ids that a query word matches. */
export interface TermMatch extends Range {
  readonly isWhole: boolean;
}

function matchMisspeltWord(table: TermTable, text: string): TermMatch[] {
  const matches: TermMatch[] = [];
  table.getStationTerms().forEach((term, id) => {
    const match = matchWithOneEdit(text, term);
    const isWhole = match === 'whole';
    if (isWhole || (match && text.length >= MIN_FUZZY_PREFIX_LENGTH)) {
      matches.push({ start: id, end: id + 1, isWhole });
    }
  });
  return matches;
}

function matchTerms(
  table: TermTable,
  { text, matching }: QueryWord
): TermMatch[] {
  if (matching === 'fuzzy') return matchMisspeltWord(table, text);

  const matches: TermMatch[] = [];
  function addRange({ start, end }: Range, isWhole: boolean): void {
    if (start < end) matches.push({ start, end, isWhole });
  }

  const equalRange = findEqualRange(table.terms, text);
  addRange(equalRange, true);
  for (const synonym of listSynonyms(text)) {
    addRange(findEqualRange(table.terms, synonym), true);
  }
  if (matching === 'prefix') {
    const { end } = findPrefixRange(table.terms, text);
    addRange({ start: equalRange.end, end }, false);
    for (const synonym of listPrefixSynonyms(text)) {
      addRange(findEqualRange(table.terms, synonym), false);
    }
  }
  return matches;
}

/** Caches for one search, whose interpretations share most of their words. */
export function createTermMatcher(
  table: TermTable
): (word: QueryWord) => TermMatch[] {
  const matchesByKey = new Map<string, TermMatch[]>();
  return (word) => {
    const key = `${word.matching} ${word.text}`;
    const matches = matchesByKey.get(key) ?? matchTerms(table, word);
    matchesByKey.set(key, matches);
    return matches;
  };
}
