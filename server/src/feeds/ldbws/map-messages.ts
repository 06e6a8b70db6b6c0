import type { DisruptionMessage } from '@rightaway/contract';
import { compile } from 'html-to-text';

import type { FeedBoard } from '../adapter.types';
import type { StationBoard } from './schemas';

const MAX_MESSAGE_COUNT = 20;
const MAX_HTML_LENGTH = 4000;
const SERVICES_WITHHELD_TEXT =
  'Departure information is not available for this station.';

const SEVERITY_ORDER = ['major', 'minor', 'info'];
const FACILITY_PATTERN =
  /\b(lifts?|escalators?|toilets?|ticket (office|machine)s?|car park|waiting rooms?|entrance|step.free)\b/i;
const MAJOR_PATTERN =
  /\b(cancell\w+|suspended|blocked|closed|closure|evacuated|no (\w+ )?(trains|services?)|(major|severe|significant)(ly)? (disrupt|delay)\w+|not (to )?travel|unable to run)\b/i;
const MINOR_PATTERN =
  /\b(delay\w*|disrupt\w+|revised|diverted|reduced|amended|altered|buses|replacement bus|engineering works?|industrial action|strike)\b/i;
const SERVICE_PATTERN = /\b(trains|services|lines?)\b/i;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Returns plain text with one line per paragraph. */
function convertToPlainText(html: string): string {
  // The feed sometimes encodes an entity twice: `&amp;nbsp;`.
  const singlyEncoded = html.replace(/&amp;(?=#?\w+;)/g, '&');
  return convertHtml(singlyEncoded)
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

/** The feed has no severity, so the wording decides. */
function deriveSeverity(text: string): DisruptionMessage['severity'] {
  const [firstSentence = ''] = text.split(/\.\s|\n/, 1);
  if (
    FACILITY_PATTERN.test(firstSentence) &&
    !SERVICE_PATTERN.test(firstSentence)
  ) {
    return 'info';
  }
  if (MAJOR_PATTERN.test(text)) return 'major';
  return MINOR_PATTERN.test(text) ? 'minor' : 'info';
}

/** Returns the board's distinct messages, most severe first. */
export function mapMessages(board: StationBoard): FeedBoard['messages'] {
  const texts = board.nrccMessages
    .slice(0, MAX_MESSAGE_COUNT)
    .map(({ Value }) => convertToPlainText(Value.slice(0, MAX_HTML_LENGTH)))
    .filter((text) => text !== '');
  if (board.areServicesAvailable === false && texts.length === 0) {
    return [{ severity: 'major', text: SERVICES_WITHHELD_TEXT }];
  }
  return [...new Set(texts)]
    .map((text) => ({ severity: deriveSeverity(text), text }))
    .sort(
      (first, second) =>
        SEVERITY_ORDER.indexOf(first.severity) -
        SEVERITY_ORDER.indexOf(second.severity)
    );
}
