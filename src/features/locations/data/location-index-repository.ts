import { locationChangesSchema } from '@rightaway/contract';
import {
  encodeLocationDelta,
  type LocationIndex,
  openLocationIndex,
  verifyLocationIndex,
} from '@rightaway/location-index';
import { err, ok } from 'neverthrow';

import { AppError } from '@/core/errors/app-error';
import type { ApiClient } from '@/core/http/api-client';
import type { StorageEntry } from '@/core/storage/storage-entry';
import type { Clock } from '@/core/time/clock';

import {
  isRefreshDue,
  isSnapshotSuperseded,
  type RefreshRecord,
} from '../domain/index-refresh';
import type {
  InstalledIndex,
  LocationIndexRepository,
} from '../domain/location-index-repository.types';
import type { DownloadName, IndexFiles } from './index-files.types';

interface RepositoryOptions {
  readonly files: IndexFiles;
  readonly refreshEntry: StorageEntry<RefreshRecord>;
  readonly apiClient: ApiClient;
  readonly clock: Clock;
}

/** An opened file. The `index` of a delta includes its base. */
interface Layer {
  readonly name: DownloadName | 'bundled';
  readonly bytes: Uint8Array;
  readonly index: LocationIndex;
}

function openLayer(
  name: Layer['name'],
  { bytes, base }: { readonly bytes?: Uint8Array; readonly base?: Layer }
): Layer | undefined {
  if (!bytes) return undefined;
  return openLocationIndex(base?.bytes ?? bytes, {
    deltaBytes: base && bytes,
    skipChecksum: true,
  })
    .map((index) => ({ name, bytes, index }))
    .unwrapOr(undefined);
}

/** A file that cannot be read or kept is only downloaded again. */
function ignoreFailure<Value>(
  operation: Promise<Value>
): Promise<Value | undefined> {
  return operation.catch(() => undefined);
}

export function createLocationIndexRepository({
  files,
  refreshEntry,
  apiClient,
  clock,
}: RepositoryOptions): LocationIndexRepository {
  let record: RefreshRecord | undefined;
  let bundledVersion: string | undefined;

  async function downloadSnapshot(): Promise<Layer | undefined> {
    const response = await apiClient.fetchBytes('/locations/snapshot');
    const verified = await response.asyncAndThrough(verifyLocationIndex);
    return openLayer('snapshot', { bytes: verified.unwrapOr(undefined) });
  }

  /** Returns the layer of the server's version, or undefined on failure. */
  async function downloadUpdate(
    base: Layer,
    top: Layer
  ): Promise<Layer | undefined> {
    const response = await apiClient.fetchJson({
      path: '/locations/index',
      query: { since: base.index.metadata.version },
      schema: locationChangesSchema,
    });
    if (response.isErr()) return undefined;
    const changes = response.value;
    if (changes.version === top.index.metadata.version) return top;
    if (changes.isSnapshotRequired) return downloadSnapshot();
    const bytes = await encodeLocationDelta(changes, base.index.metadata);
    return openLayer('delta', { bytes: bytes.unwrapOr(undefined), base });
  }

  function createInstalledIndex(base: Layer, top = base): InstalledIndex {
    return {
      index: top.index,

      async discardCorruptFiles() {
        let isAnyCorrupt = false;
        for (const { name, bytes } of new Set([base, top])) {
          if (name === 'bundled') continue;
          if ((await verifyLocationIndex(bytes)).isOk()) continue;
          await ignoreFailure(files.deleteDownload(name));
          isAnyCorrupt = true;
        }
        return isAnyCorrupt;
      },

      async installUpdate() {
        const { version } = top.index.metadata;
        if (!isRefreshDue(record, { version, now: clock.getNow() })) return;
        const update = await downloadUpdate(base, top);
        if (!update) return;

        const { name, bytes, index } = update;
        if (update !== top && name !== 'bundled') {
          await ignoreFailure(files.writeDownload(name, bytes));
        }
        record = {
          refreshedAt: clock.getNow().toISOString(),
          version: index.metadata.version,
          bundledVersion,
        };
        await refreshEntry.writeValue(record);
        if (update === top) return;
        return createInstalledIndex(name === 'delta' ? base : update, update);
      },
    };
  }

  return {
    async loadIndex() {
      const [bundledBytes, snapshotBytes, deltaBytes] = await Promise.all(
        [
          files.readBundledFile(),
          files.readDownload('snapshot'),
          files.readDownload('delta'),
        ].map(ignoreFailure)
      );
      record = (await refreshEntry.readValue()).unwrapOr(undefined);
      const bundled = openLayer('bundled', { bytes: bundledBytes });
      const snapshot = openLayer('snapshot', { bytes: snapshotBytes });
      bundledVersion = bundled?.index.metadata.version;

      const isSuperseded =
        bundled &&
        snapshot &&
        isSnapshotSuperseded(record, {
          bundled: bundled.index.metadata,
          snapshot: snapshot.index.metadata,
        });
      const base = snapshot && !isSuperseded ? snapshot : bundled;
      if (!base) return err(new AppError('indexUnavailable'));
      const delta = openLayer('delta', { bytes: deltaBytes, base });

      if (snapshotBytes && base !== snapshot) {
        await ignoreFailure(files.deleteDownload('snapshot'));
      }
      if (deltaBytes && !delta) {
        await ignoreFailure(files.deleteDownload('delta'));
      }
      return ok(createInstalledIndex(base, delta));
    },
  };
}
