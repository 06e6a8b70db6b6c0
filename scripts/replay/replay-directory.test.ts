import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createGroup,
  createResponse,
  createRow,
} from '@rightaway/server/feeds/ldbws/testing/fixtures';
import { createPlanResponse } from '@rightaway/server/feeds/motis/testing/fixtures';
import { expect, it, onTestFinished } from 'vitest';

import { replayDirectory } from './replay-directory';

const ROW = createRow('17:00', {
  subsequentCallingPoints: [createGroup(['BTN', '17:45'])],
});
const UNDATED_BOARD = createResponse({
  generatedAt: undefined,
  trainServices: [ROW],
});
const PLAN = createPlanResponse('Leeds 07:00 > York 07:25');

it.each([
  ['rail/board.json', 'passed', createResponse({ trainServices: [ROW] })],
  ['rail/service.json', 'passed', createResponse(ROW)],
  ['rail/dated-by-source.json', 'passed', UNDATED_BOARD],
  ['rail/error_403.json', 'passed', { body: '<h1>Forbidden</h1>' }],
  ['rail/undated.json', 'failed', UNDATED_BOARD],
  [
    'rail/lost-row.json',
    'failed',
    createResponse({ trainServices: [ROW, { std: '17:05' }] }),
  ],
  ['rail/truncated.json', 'failed', { body: '{"crs":' }],
  ['rail/definition.json', 'skipped', { body: '{"swagger":"2.0"}' }],
  ['journey/plan.json', 'passed', PLAN],
  [
    'journey/lost-option.json',
    'failed',
    { body: PLAN.body.replace('REGIONAL_RAIL', 'MAGLEV') },
  ],
])('reports %s as %s', async (relativePath, outcome, { body }) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'rightaway-replay-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const file = path.join(directory, relativePath);
  await mkdir(path.dirname(file));
  await writeFile(file, body);
  await writeFile(
    path.join(file, '../SOURCES.tsv'),
    'dated-by-source.json\tcommitted 2027-01-07T16:49:00Z\n'
  );

  expect(await replayDirectory(directory)).toMatchObject([
    { relativePath, outcome },
  ]);
});
