import type { Location, Mode } from '@rightaway/contract';

import type { Task } from '../run-task';
import { splitWords } from '../text/normalize-text';
import { expandSaintOrStreet } from '../text/synonyms';

/** An entry's flags hold the bit of its mode, and at most one other flag. */
export const MODE_FLAGS: Readonly<Record<Mode, number>> = {
  train: 1,
  air: 2,
  bus: 4,
};
export const ALIAS_FLAG = 8;
/** A station name's part in parentheses, if any, is indexed as its locality. */
export const QUALIFIED_FLAG = 16;

/** One searchable name of consecutive rows, such as both sides of a road. */
export interface SearchEntry {
  readonly firstRow: number;
  readonly rowCount: number;
  readonly flags: number;
  readonly nameTerms: readonly string[];
  readonly localityTerms: readonly string[];
}

function hasSameText(first: Location, second: Location | undefined): boolean {
  return (
    first.name === second?.name &&
    first.mode === second.mode &&
    first.locality === second.locality &&
    first.parentLocality === second.parentLocality &&
    !first.aliases?.length &&
    !second.aliases?.length
  );
}

/** "London Kings Cross" gives "londonkingscross" and "kingscross". */
function listUnspacedNames(name: string): string[] {
  const words = splitWords(name);
  const names = words.slice(1).map((_, index) => words.slice(index).join(''));
  if (!words.includes('and')) return names;
  return [...names, words.filter((word) => word !== 'and').join('')];
}

/** Returns the entries of `rows`, in row order. */
export function* listSearchEntries(
  rows: readonly Location[]
): Task<SearchEntry[]> {
  const termsByText = new Map<string, string[]>();
  function listTerms(text = ''): string[] {
    let terms = termsByText.get(text);
    if (!terms) {
      terms = expandSaintOrStreet(splitWords(text), false);
      termsByText.set(text, terms);
    }
    return terms;
  }

  const entries: SearchEntry[] = [];
  let firstRow = 0;
  for (const [row, location] of rows.entries()) {
    if (hasSameText(location, rows[row + 1])) continue;
    const { mode, name, locality, parentLocality, aliases = [] } = location;
    const isBusStop = mode === 'bus';
    const [shortName = name, qualifier] = isBusStop ? [] : name.split(/\((.*)/);
    const entry = {
      firstRow,
      rowCount: row + 1 - firstRow,
      flags: MODE_FLAGS[mode] | (qualifier ? QUALIFIED_FLAG : 0),
      nameTerms: isBusStop
        ? listTerms(name)
        : expandSaintOrStreet(splitWords(shortName), true),
      localityTerms: listTerms(qualifier).concat(
        listTerms(locality),
        listTerms(parentLocality)
      ),
    };
    entries.push(entry);
    for (const alias of aliases.concat(
      isBusStop ? [] : listUnspacedNames(name)
    )) {
      entries.push({
        ...entry,
        flags: MODE_FLAGS[mode] | ALIAS_FLAG,
        nameTerms: listTerms(alias),
      });
    }
    firstRow = row + 1;
    yield;
  }
  return entries;
}
