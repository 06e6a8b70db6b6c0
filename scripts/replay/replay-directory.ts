import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describeError } from '@rightaway/server/describe-error';
import { ok } from 'neverthrow';

import type { Recording, ReplayRecording } from './replay.types';
import { replayBusRecording } from './replay-bus';
import { replayFlightRecording } from './replay-flight';
import { replayJourneyRecording } from './replay-journey';
import { replayRailRecording } from './replay-rail';

const SOURCES_FILE_NAME = 'SOURCES.tsv';

/** Keyed by subdirectory. */
export const REPLAY_FUNCTIONS: Readonly<Record<string, ReplayRecording>> = {
  rail: replayRailRecording,
  bus: replayBusRecording,
  flight: replayFlightRecording,
  journey: replayJourneyRecording,
};

export interface ReplayResult {
  readonly relativePath: string;
  readonly outcome: 'passed' | 'failed' | 'skipped';
  readonly summary: string;
}

function readRecordings(directory: string): Recording[] {
  if (!existsSync(directory)) return [];
  const files = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map(({ name }) => ({
      fileName: name,
      body: new TextDecoder().decode(readFileSync(path.join(directory, name))),
    }));
  const sources = files.find(({ fileName }) => fileName === SOURCES_FILE_NAME);
  const sourceLines = sources?.body.split('\n') ?? [];
  return files
    .filter((file) => file !== sources)
    .map(({ fileName, body }) => {
      const status = Number(/[_-]([45]\d\d)[_.-]/.exec(fileName)?.[1] ?? 200);
      return {
        fileName,
        body,
        sourceLine:
          sourceLines.find((line) => line.startsWith(`${fileName}\t`)) ?? '',
        status,
        sendRequest: async () => ok({ status, body }),
      };
    });
}

/** Replays each file in the feed subdirectories of `directory`. */
export async function replayDirectory(
  directory: string
): Promise<ReplayResult[]> {
  const results: ReplayResult[] = [];
  for (const [name, replayRecording] of Object.entries(REPLAY_FUNCTIONS)) {
    for (const recording of readRecordings(path.join(directory, name))) {
      const relativePath = `${name}/${recording.fileName}`;
      try {
        const summary = await replayRecording(recording);
        results.push({
          relativePath,
          outcome: summary === undefined ? 'skipped' : 'passed',
          summary: summary ?? 'no adapter reads this file',
        });
      } catch (error) {
        const summary = describeError(error);
        results.push({ relativePath, outcome: 'failed', summary });
      }
    }
  }
  return results;
}
