import type { LocationIndex } from '@rightaway/location-index';

import type { AppResult } from '@/core/errors/app-error';

export interface InstalledIndex {
  readonly index: LocationIndex;
  /** Deletes downloads that fail their checksum. Returns whether any did. */
  readonly discardCorruptFiles: () => Promise<boolean>;
  /**
   * Asks the server for changes if that is due. Returns undefined if there are
   * none or the download fails, which leaves this index installed.
   */
  readonly installUpdate: () => Promise<InstalledIndex | undefined>;
}

export interface LocationIndexRepository {
  /** Opens the newest index on the device, without verifying checksums. */
  readonly loadIndex: () => Promise<AppResult<InstalledIndex>>;
}
