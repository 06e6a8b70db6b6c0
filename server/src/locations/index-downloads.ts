import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { SECOND_MS } from '@rightaway/contract';
import { timeout, TimeoutStrategy } from 'cockatiel';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database';
import { exportLocationIndex } from './export-index';
import {
  createSnapshotRequirement,
  parseIndexVersion,
  streamLocationChanges,
} from './location-changes';
import { readConsistently, readIndexMetadata } from './read-dataset';

const MAX_CACHED_DOWNLOADS = 64;
const VERSION_TIMEOUT_MS = 8 * SECOND_MS;

export interface IndexDownload {
  readonly version: string;
  readonly gzipBytes: Buffer;
}

export interface IndexDownloads {
  getSnapshot(): Promise<IndexDownload>;
  getChanges(since: string | undefined): Promise<IndexDownload>;
}

type BuildBody = () => Promise<Buffer>;

function compressChunks(
  chunks: AsyncIterable<string> | readonly (string | Uint8Array)[]
): Promise<Buffer> {
  return pipeline(Readable.from(chunks), createGzip(), buffer);
}

/**
 * Builds and compresses each body once per version. Concurrent requests share
 * one build, and a failed build is not cached.
 */
export function createIndexDownloads(database: Database): IndexDownloads {
  const cache = new LRUCache<string, Buffer, BuildBody>({
    max: MAX_CACHED_DOWNLOADS,
    // A build that a new version evicts still answers its waiting requests.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBytes, { context: buildBody }) => buildBody(),
  });
  const versionTimeout = timeout(
    VERSION_TIMEOUT_MS,
    TimeoutStrategy.Aggressive
  );
  let cachedVersion = '';

  async function readVersion(): Promise<string> {
    const { version } = await versionTimeout.execute(() =>
      readIndexMetadata(database)
    );
    if (version !== cachedVersion) cache.clear();
    cachedVersion = version;
    return version;
  }

  async function getDownload(
    [version, name]: readonly [version: string, name: string],
    context: BuildBody
  ): Promise<IndexDownload> {
    const gzipBytes = await cache.forceFetch(`${version} ${name}`, { context });
    return { version, gzipBytes };
  }

  function buildChanges(sinceSequence?: number): Promise<Buffer> {
    return readConsistently(database, (transaction, { version }) =>
      compressChunks(
        streamLocationChanges(transaction, { version, sinceSequence })
      )
    );
  }

  return {
    getSnapshot: async () =>
      getDownload([await readVersion(), 'snapshot'], async () =>
        compressChunks([await exportLocationIndex(database)])
      ),
    getChanges: async (since) => {
      const version = await readVersion();
      if (!since) return getDownload([version, 'all'], buildChanges);

      const current = parseIndexVersion(version);
      const { datasetId, sequence } = parseIndexVersion(since);
      // A sequence ahead of ours means that a database backup was restored.
      if (datasetId !== current.datasetId || sequence > current.sequence) {
        return getDownload([version, 'unknown'], () =>
          compressChunks([JSON.stringify(createSnapshotRequirement(version))])
        );
      }
      return getDownload([version, String(sequence)], () =>
        buildChanges(sequence)
      );
    },
  };
}
