import * as fc from 'fast-check';

import type { FeedResponse } from '../adapter.types';

/** Pass to `fc.assert`, so that every run tests the same responses. */
export const MUTATION_RUN_OPTIONS = { seed: 20_270_107, numRuns: 400 };

const REPLACEMENT_TEXTS = [
  '',
  ' ',
  'null',
  'false',
  '-1',
  '25:61',
  '__proto__',
  'constructor',
  '\u0000\ud800',
  '<b>&amp;&#0;</b>',
  '2027-02-30T10:00:00Z',
  '2027-01-07T10:00:00',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  'x'.repeat(2000),
];

const replacementTextArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...REPLACEMENT_TEXTS), weight: 4 },
  { arbitrary: fc.string(), weight: 1 }
);

/** `undefined` deletes the property. */
const replacementValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 1.5, 1e300, [], {}, [null]),
  replacementTextArbitrary,
  fc.jsonValue({ maxDepth: 1 })
);

/** Unbiased, so that late parts of a body change as often as early ones. */
const createIndexArbitrary = (count: number) => fc.noBias(fc.nat(count - 1));

/** Replaces values by their index in document order. */
function replaceJsonValues(body: string, replacements: Map<number, unknown>) {
  let index = -1;
  const document = JSON.parse(body, (_key, value) => {
    index += 1;
    return replacements.has(index) ? replacements.get(index) : value;
  });
  return { body: JSON.stringify(document) ?? '', valueCount: index + 1 };
}

function createReplacementsArbitrary<Value>(
  count: number,
  valueArbitrary: fc.Arbitrary<Value>
) {
  return fc
    .array(fc.tuple(createIndexArbitrary(count), valueArbitrary), {
      minLength: 1,
      maxLength: 4,
    })
    .map((entries) => new Map(entries));
}

function mutateJson(body: string) {
  const { valueCount } = replaceJsonValues(body, new Map());
  return createReplacementsArbitrary(valueCount, replacementValueArbitrary).map(
    (replacements) => replaceJsonValues(body, replacements).body
  );
}

/** Deletes, repeats or changes the text of elements that have no children. */
function mutateXml(body: string) {
  const leafPattern = /<(\w+)>[^<]*<\/\1>/g;
  return createReplacementsArbitrary(
    body.match(leafPattern)!.length,
    fc.oneof(fc.constantFrom(0, 2), replacementTextArbitrary)
  ).map((replacements) => {
    let index = -1;
    return body.replace(leafPattern, (element, tagName) => {
      index += 1;
      const replacement = replacements.get(index) ?? 1;
      return typeof replacement === 'number'
        ? element.repeat(replacement)
        : `<${tagName}>${replacement}</${tagName}>`;
    });
  });
}

/**
 * Returns responses derived from the valid JSON or XML `body`: values replaced
 * or deleted, a range of characters cut out, or another HTTP status.
 */
export function mutateResponse(body: string): fc.Arbitrary<FeedResponse> {
  const cutBodyArbitrary = fc
    .tuple(createIndexArbitrary(body.length), createIndexArbitrary(body.length))
    .map(([start, count]) => body.slice(0, start) + body.slice(start + count));
  return fc.record({
    status: fc.oneof(
      { arbitrary: fc.constant(200), weight: 19 },
      { arbitrary: fc.constantFrom(204, 302, 400, 403, 429, 500), weight: 1 }
    ),
    body: fc.oneof(
      {
        arbitrary: body.trimStart().startsWith('<')
          ? mutateXml(body)
          : mutateJson(body),
        weight: 7,
      },
      { arbitrary: cutBodyArbitrary, weight: 1 }
    ),
  });
}
