import { expect, it } from 'vitest';

import { fetchBoard } from './testing/fixtures';

async function fetchMessages(...values) {
  const nrccMessages = values.map((Value) => ({ Value }));
  return (await fetchBoard({ nrccMessages })).messages;
}

it.each([
  [
    '<p></p><p>Lift closed.</p><p>See <a href="x">the website.</a></p>',
    'Lift closed.\nSee the website.',
  ],
  ['lifts&amp;nbsp;at Hayes &amp; Harlington', 'lifts at Hayes & Harlington'],
  ['Elephant &amp;amp; Castle&amp;#39;s lift', "Elephant & Castle's lift"],
  ['<P>One.<BR>Two.&nbsp;</P>', 'One.\nTwo.'],
  ['A wrapped\n  line', 'A wrapped line'],
  ['Waits of < 5 minutes', 'Waits of < 5 minutes'],
  ['Text<script>alert(1)</script><img src="x" alt="y">', 'Text'],
])('converts %j to plain text', async (html, text) => {
  expect(await fetchMessages(html)).toMatchObject([{ text }]);
});

it.each([
  ['major', 'All lines between Purley and Redhill are blocked.'],
  ['major', 'Trains may be cancelled or delayed by up to 40 minutes.'],
  ['major', 'There are no Southern services to Uckfield.'],
  ['major', 'The station is closed. The lifts will be repaired.'],
  ['major', 'Expect severe delays through Gatwick Airport.'],
  ['minor', 'Trains to London may be delayed by up to 10 minutes.'],
  ['minor', 'Buses replace some trains between Oxted and Uckfield.'],
  ['info', 'Lift closed.'],
  ['info', 'The lifts are out of order. This affects all services.'],
  ['info', 'The ticket office is closed today.'],
  ['info', 'A new timetable starts on Sunday.'],
])('derives severity %s from "%s"', async (severity, text) => {
  expect(await fetchMessages(text)).toEqual([{ severity, text }]);
});

it('lists the most severe message first, without blanks or duplicates', async () => {
  const messages = await fetchMessages(
    'Lift closed.',
    '<p>&nbsp;</p>',
    42,
    'Trains are cancelled.',
    '<p>Lift closed.</p>'
  );

  expect(messages.map(({ text }) => text)).toEqual([
    'Trains are cancelled.',
    'Lift closed.',
  ]);
});

it('explains withheld services where the feed gives no message', async () => {
  const { messages } = await fetchBoard({ areServicesAvailable: false });

  expect(messages).toEqual([
    { severity: 'major', text: expect.stringContaining('not available') },
  ]);
});

it('bounds the count, length and nesting depth of messages', async () => {
  const messages = await fetchMessages(
    `Deep ${'<b>'.repeat(100_000)}`,
    ...Array.from({ length: 30 }, (_, index) => `${index} `.repeat(5000))
  );

  expect(messages).toHaveLength(20);
  expect(messages.filter(({ text }) => text.length > 4000)).toEqual([]);
});
