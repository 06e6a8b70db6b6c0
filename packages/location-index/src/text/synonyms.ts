/** Symmetric but not transitive: "saint" does not match "street". */
const SYNONYM_PAIRS: readonly (readonly [string, string])[] = [
  ['avenue', 'ave'],
  ['centre', 'center'],
  ['centre', 'ctr'],
  ['court', 'ct'],
  ['crescent', 'cres'],
  ['cross', 'x'],
  ['drive', 'dr'],
  ['gardens', 'gdns'],
  ['great', 'gt'],
  ['hospital', 'hosp'],
  ['international', 'intl'],
  ['junction', 'jcn'],
  ['junction', 'jct'],
  ['junction', 'jn'],
  ['lane', 'ln'],
  ['mount', 'mt'],
  ['park', 'pk'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['square', 'sq'],
  ['station', 'stn'],
  ['street', 'st'],
  ['terrace', 'terr'],
  ['upon', 'on'],
];

const SYNONYMS = SYNONYM_PAIRS.flatMap(([first, second]) => [
  { spelling: first, synonym: second },
  { spelling: second, synonym: first },
]);

export function listSynonyms(word: string): string[] {
  return SYNONYMS.filter(({ spelling }) => spelling === word).map(
    ({ synonym }) => synonym
  );
}

/** Returns the synonyms of the words that `prefix` begins: "roa" gives "rd". */
export function listPrefixSynonyms(prefix: string): string[] {
  return SYNONYMS.filter(
    ({ spelling, synonym }) =>
      synonym[0] === prefix[0] &&
      spelling !== prefix &&
      spelling.startsWith(prefix) &&
      !synonym.startsWith(prefix)
  ).map(({ synonym }) => synonym);
}

/**
 * Replaces "st" where its position gives its meaning. Inside a station name
 * it is Saint; inside any other name it stays, and matches both words.
 */
export function expandSaintOrStreet(
  words: readonly string[],
  isStationName: boolean
): string[] {
  return words.map((word, index) => {
    if (word !== 'st') return word;
    if (index === words.length - 1) return 'street';
    return index === 0 || isStationName ? 'saint' : word;
  });
}
