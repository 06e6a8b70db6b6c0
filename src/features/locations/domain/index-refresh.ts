import { DAY_MS } from '@rightaway/contract';
import { type IndexMetadata, isNewerIndex } from '@rightaway/location-index';
import * as z from 'zod';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;

/** The last successful refresh. */
export const refreshRecordSchema = z.object({
  refreshedAt: z.iso.datetime(),
  /** The version that the refresh produced. */
  version: z.string(),
  /** The version that the app bundled at the time. */
  bundledVersion: z.string().optional(),
});
export type RefreshRecord = Readonly<z.infer<typeof refreshRecordSchema>>;

/** Also due when a download was lost, or the device clock was set back. */
export function isRefreshDue(
  record: RefreshRecord | undefined,
  { version, now }: { readonly version: string; readonly now: Date }
): boolean {
  if (record?.version !== version) return true;
  const ageMs = now.getTime() - Date.parse(record.refreshedAt);
  return Math.abs(ageMs) >= REFRESH_INTERVAL_MS;
}

/**
 * Whether an app update has brought a newer index than the downloaded snapshot.
 * Without an update the snapshot stays, whatever its age: the server sent it
 * to replace this very bundled index.
 */
export function isSnapshotSuperseded(
  record: RefreshRecord | undefined,
  { bundled, snapshot }: Readonly<Record<'bundled' | 'snapshot', IndexMetadata>>
): boolean {
  return (
    record?.bundledVersion !== bundled.version &&
    !isNewerIndex(snapshot, bundled)
  );
}
