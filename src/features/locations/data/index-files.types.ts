export type DownloadName = 'snapshot' | 'delta';

/** Where a platform keeps index files. Each method rejects on failure. */
export interface IndexFiles {
  readonly readBundledFile: () => Promise<Uint8Array>;
  readonly readDownload: (
    name: DownloadName
  ) => Promise<Uint8Array | undefined>;
  /** An interrupted write leaves no partial file under `name`. */
  readonly writeDownload: (
    name: DownloadName,
    bytes: Uint8Array
  ) => Promise<void>;
  readonly deleteDownload: (name: DownloadName) => Promise<void>;
}
