import type { Location } from '@rightaway/contract';

import { compareRank } from '../format/ordering';
import { MODE_FLAGS } from '../format/search-entries';
import type { SearchOptions } from '../location-index.types';
import type { Segment } from '../segment';
import { splitWords } from '../text/normalize-text';
import {
  ALL_MODE_FLAGS,
  type Interpretation,
  listCorrections,
  listInterpretations,
  listTruncations,
} from './interpret-query';
import { MAX_WORD_COUNT } from './relevance';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const DEFAULT_RESULT_LIMIT = 50;
/** Three letters with a space are the start of a name: "st a" is not STA. */
const MIN_SPACED_CODE_LENGTH = 4;
/** A name followed by an indicator, as in "euston station stop e". */
const INDICATOR_QUERY = /^(.+) (?:stop|stand|stance|bay) (\w{1,3})$/;

export function searchSegments(
  segments: readonly Segment[],
  {
    query,
    mode,
    limit = DEFAULT_RESULT_LIMIT,
  }: SearchOptions & { query: string }
): Location[] {
  const { length } = query.trim();
  if (length < MIN_QUERY_LENGTH || length > MAX_QUERY_LENGTH) return [];
  const words = splitWords(query).slice(0, MAX_WORD_COUNT);
  const unspacedQuery = words.join('');
  if (unspacedQuery.length < MIN_QUERY_LENGTH) return [];
  const modeFlags = mode ? MODE_FLAGS[mode] : ALL_MODE_FLAGS;

  function findLocations(
    interpretations: Interpretation[],
    code?: string
  ): Location[] {
    return segments
      .flatMap((segment) =>
        segment.searchLocations({ interpretations, code, modeFlags, limit })
      )
      .sort(
        (first, second) =>
          first.tier - second.tier ||
          compareRank(first.location, second.location)
      )
      .slice(0, limit)
      .map(({ location }) => location);
  }

  const [, name, designator] = INDICATOR_QUERY.exec(words.join(' ')) ?? [];
  if (name) {
    const stops = findLocations(listInterpretations(name.split(' '))).filter(
      ({ indicator = '' }) => splitWords(indicator).pop() === designator
    );
    if (stops.length > 0) return stops;
  }

  const isCode =
    words.length === 1 || unspacedQuery.length >= MIN_SPACED_CODE_LENGTH;
  const locations = findLocations(
    listInterpretations(words),
    isCode ? unspacedQuery : undefined
  );
  if (locations.length > 0) return locations;
  const corrections = findLocations(listCorrections(words));
  return corrections.length > 0
    ? corrections
    : findLocations(listTruncations(words));
}
