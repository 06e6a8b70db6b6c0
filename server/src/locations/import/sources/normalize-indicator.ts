import { normalizeName, normalizeText } from './parse-cells';

const DIRECTIONS = new Map([
  ['n', 'Northbound'],
  ['ne', 'North-eastbound'],
  ['e', 'Eastbound'],
  ['se', 'South-eastbound'],
  ['s', 'Southbound'],
  ['sw', 'South-westbound'],
  ['w', 'Westbound'],
  ['nw', 'North-westbound'],
]);

const EXPANSIONS = new Map([
  ['opp', 'opposite'],
  ['adj', 'adjacent'],
  ['o/s', 'outside'],
  ['op', 'opposite'],
  ['n/r', 'near'],
  ['h&r', 'hail and ride'],
  ['os', 'outside'],
  ['nr', 'near'],
  ['cnr', 'corner'],
  ['jcn', 'junction'],
  ['jct', 'junction'],
  ['junc', 'junction'],
  ['junct', 'junction'],
  ['drt', 'on demand'],
]);
const ABBREVIATION = new RegExp(
  `\\b(${[...EXPANSIONS.keys()].join('|')})\\b\\.?`,
  'gi'
);

/** "->N", "->N1", "N-bound", "North East Bound" and "nb". */
const DIRECTION =
  /^(?:(?:stop )?-*> ?([nsew]{1,2})\d*|([a-z /_-]+)b(?:ou)?nd(?: \d)?|([nsew])\/?b)$/;
/** Adds nothing to the stop's name: a filler word, or an asset number. */
const UNINFORMATIVE =
  /^(at|on|del|n\/a|(bus )?stop|stand|stance|bay|\d{4,}|\W*)$/;
const LABELLED_STOP = /^(stop|stand|stance|bay|gate) (\w{1,2}|\w+\d\w*)$/i;
const BARE_LABEL = /^([a-z]{1,2}\d{0,3}|\d+[a-z]?)$/i;
const TWO_LETTER_WORD = /^([Bb]y|[Ii]n|[Nn]r|[Oo][ps])$/;

function parseDirection(lowerCaseText: string): string | undefined {
  const compassPoint = DIRECTION.exec(lowerCaseText)?.slice(1).join('');
  return DIRECTIONS.get(
    compassPoint?.replace(/orth|outh|ast|est|[^a-z]/g, '') ?? ''
  );
}

/** Returns a NaPTAN indicator in a passenger's words: "Opposite", "Stop G". */
export function normalizeIndicator(rawText: string): string | undefined {
  const text = normalizeText(rawText.replace('\\', '/')) ?? '';
  const lowerCaseText = text.toLowerCase();
  if (UNINFORMATIVE.test(lowerCaseText)) return undefined;

  const direction = parseDirection(lowerCaseText);
  if (direction) return direction;
  if (BARE_LABEL.test(text) && !TWO_LETTER_WORD.test(text))
    return `Stop ${text.toUpperCase()}`;
  const [, noun, label] = LABELLED_STOP.exec(text) ?? [];
  if (noun && label) {
    return `${normalizeName(noun.toLowerCase())} ${label.toUpperCase()}`;
  }

  const phrase = normalizeName(text)
    .replace(
      ABBREVIATION,
      (match, word: string) => EXPANSIONS.get(word.toLowerCase()) ?? match
    )
    .replace(/^adjacent (to )?/i, 'next to ')
    .replace(/^in$/i, 'inside');
  return normalizeName(phrase);
}
