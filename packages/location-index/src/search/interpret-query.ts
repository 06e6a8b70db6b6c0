import { MODE_FLAGS } from '../format/search-entries';
import {
  EXACT_NAME,
  LOCALITY_PREFIX,
  MAX_WORD_COUNT,
  NAME_PHRASE,
} from './relevance';

export interface QueryWord {
  readonly text: string;
  /** `fuzzy` allows one typing error, in station and airport terms only. */
  readonly matching: 'prefix' | 'whole' | 'fuzzy';
}

/** One way to read a query. A location matches if it has every word. */
export interface Interpretation {
  readonly words: readonly QueryWord[];
  readonly modeFlags: number;
  readonly worstMatchLevel: number;
}

const STATION_FLAGS = MODE_FLAGS.train | MODE_FLAGS.air;
export const ALL_MODE_FLAGS = STATION_FLAGS | MODE_FLAGS.bus;

/** Words that say what a location is, and need not be in its name. */
const DESCRIPTORS = [
  {
    modeFlags: MODE_FLAGS.train,
    terms: ['station', 'stn', 'trains', 'railway'],
  },
  { modeFlags: MODE_FLAGS.air, terms: ['airport', 'flights', 'international'] },
  { modeFlags: MODE_FLAGS.bus, terms: ['bus', 'buses', 'stops'] },
];
/** A shorter prefix is ambiguous: "oxford st" is not Oxford station. */
const MIN_DESCRIPTOR_PREFIX_LENGTH = 4;
const MIN_FUZZY_QUERY_LENGTH = 3;

function createWords(
  texts: readonly string[],
  wholeWordIndex = -1
): QueryWord[] {
  return texts.slice(0, MAX_WORD_COUNT).map((text, index) => ({
    text,
    matching: index === wholeWordIndex ? 'whole' : 'prefix',
  }));
}

function readLiterally(texts: readonly string[]): Interpretation {
  return {
    words: createWords(texts),
    modeFlags: ALL_MODE_FLAGS,
    worstMatchLevel: LOCALITY_PREFIX,
  };
}

/** Reads "york station" as the station York. */
function omitDescriptors(texts: readonly string[]): Interpretation[] {
  return DESCRIPTORS.flatMap(({ modeFlags, terms }) => {
    const nameTexts = texts.filter((text) =>
      text.length < MIN_DESCRIPTOR_PREFIX_LENGTH
        ? !terms.includes(text)
        : !terms.some((term) => term.startsWith(text))
    );
    if (nameTexts.length === 0 || nameTexts.length === texts.length) return [];
    // A descriptor between other words is part of the name: "york bus station".
    if (!texts.join(' ').includes(nameTexts.join(' '))) return [];
    const isSuffix = nameTexts.every((text, index) => text === texts[index]);
    return {
      // Without a whole last word, "bus station" would find Bushey.
      words: createWords(nameTexts, nameTexts.length - 1),
      modeFlags,
      // "station road" is a street, not every station with Road in its name.
      worstMatchLevel: isSuffix ? LOCALITY_PREFIX : EXACT_NAME,
    };
  });
}

/** Reads "new castle" as Newcastle. */
function joinWords(texts: readonly string[]): Interpretation[] {
  if (texts.length === 1) return [];
  const words: QueryWord[] = [{ text: texts.join(''), matching: 'whole' }];
  return [{ words, modeFlags: STATION_FLAGS, worstMatchLevel: NAME_PHRASE }];
}

/** Reads "oxfordcircus" as Oxford Circus, trying a space at each position. */
function insertSpace(texts: readonly string[]): Interpretation[] {
  return texts.flatMap((text, index) =>
    Array.from({ length: text.length - 1 }, (_, position) => ({
      words: createWords(
        [
          ...texts.slice(0, index),
          text.slice(0, position + 1),
          text.slice(position + 1),
          ...texts.slice(index + 1),
        ],
        index
      ),
      modeFlags: ALL_MODE_FLAGS,
      worstMatchLevel: NAME_PHRASE,
    }))
  );
}

/** Reads "heathrow t5" as Heathrow Terminal 5. */
function expandTerminal(texts: readonly string[]): Interpretation[] {
  const expandedTexts = texts.flatMap((text) =>
    /^t\d$/.test(text) ? ['terminal', text.slice(1)] : text
  );
  return expandedTexts.length > texts.length
    ? [readLiterally(expandedTexts)]
    : [];
}

export function listInterpretations(
  texts: readonly string[]
): Interpretation[] {
  return [
    readLiterally(texts),
    ...expandTerminal(texts),
    ...omitDescriptors(texts),
    ...joinWords(texts),
  ];
}

/** Returns the interpretations that assume one typing error. */
export function listCorrections(texts: readonly string[]): Interpretation[] {
  if (texts.join('').length < MIN_FUZZY_QUERY_LENGTH) return [];
  const misspellings = listInterpretations(texts).flatMap(
    ({ words, modeFlags, worstMatchLevel }) =>
      words.map((misspeltWord) => ({
        words: words.map((word): QueryWord =>
          word === misspeltWord ? { ...word, matching: 'fuzzy' } : word
        ),
        modeFlags: modeFlags & STATION_FLAGS,
        worstMatchLevel,
      }))
  );
  return [...misspellings, ...insertSpace(texts)];
}

/** Reads "hull paragon" as Hull: a station's exact name, and further words. */
export function listTruncations(texts: readonly string[]): Interpretation[] {
  return texts
    .slice(1)
    .flatMap((_, index) => [texts.slice(0, index + 1), texts.slice(index + 1)])
    .map((nameTexts) => ({
      words: createWords(nameTexts),
      modeFlags: STATION_FLAGS,
      worstMatchLevel: EXACT_NAME,
    }));
}
