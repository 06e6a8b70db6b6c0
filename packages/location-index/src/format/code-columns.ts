import type { Location } from '@rightaway/contract';

import type { Columns, GetColumn } from './columns';
import {
  encodeDictionary,
  encodeStrings,
  openDictionary,
  openStrings,
} from './string-columns';

// The stops of one area share these leading characters.
const CODE_PREFIX_LENGTH = 4;
const SHORT_CODE_PREFIX_LENGTH = 3;

interface Codes {
  readonly code: string;
  /** Empty for a location without one. */
  readonly shortCode: string;
}

function parseCodePair(pair: string): Codes {
  const separatorIndex = pair.indexOf(' ');
  return {
    code: pair.slice(0, separatorIndex),
    shortCode: pair.slice(separatorIndex + 1),
  };
}

export function encodeCodes(rows: readonly Location[]): Columns {
  const prefixes = rows.map(
    ({ code, shortCode = '' }) =>
      `${code.slice(0, CODE_PREFIX_LENGTH)} ${shortCode.slice(0, SHORT_CODE_PREFIX_LENGTH)}`
  );
  const suffixes = rows.map(
    ({ code, shortCode = '' }) =>
      `${code.slice(CODE_PREFIX_LENGTH)} ${shortCode.slice(SHORT_CODE_PREFIX_LENGTH)}`
  );
  return {
    ...encodeDictionary('codePrefixes', prefixes),
    ...encodeStrings('codeSuffixes', suffixes),
  };
}

export function openCodes(getColumn: GetColumn): (row: number) => Codes {
  const readPrefixes = openDictionary(getColumn, {
    name: 'codePrefixes',
    parse: parseCodePair,
  });
  const readSuffixPair = openStrings(getColumn, 'codeSuffixes');
  return (row) => {
    const prefixes = readPrefixes(row);
    const suffixes = parseCodePair(readSuffixPair(row));
    return {
      code: prefixes.code + suffixes.code,
      shortCode: prefixes.shortCode + suffixes.shortCode,
    };
  };
}
