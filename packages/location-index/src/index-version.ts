import type { IndexMetadata } from './location-index.types';

/**
 * Returns how many imports `version` is ahead of `otherVersion`, or NaN, which
 * fails every comparison, if they are versions of different datasets.
 */
export function subtractVersions(
  version: string,
  otherVersion: string
): number {
  const [datasetId, sequence] = version.split(':');
  const [otherDatasetId, otherSequence] = otherVersion.split(':');
  return datasetId === otherDatasetId
    ? Number(sequence) - Number(otherSequence)
    : NaN;
}

/** Compares by sequence within a dataset, and by import time across datasets. */
export function isNewerIndex(
  metadata: IndexMetadata,
  otherMetadata: IndexMetadata
): boolean {
  const difference = subtractVersions(metadata.version, otherMetadata.version);
  return Number.isNaN(difference)
    ? Date.parse(metadata.importedAt) > Date.parse(otherMetadata.importedAt)
    : difference > 0;
}
