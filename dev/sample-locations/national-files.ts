import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import {
  FILE_KINDS,
  type FileKind,
  type ImportOptions,
} from '@rightaway/server/locations/import/import-files';

const FILE_NAME_PATTERNS: Record<FileKind, RegExp> = {
  'station-usage': /station-usage|^table-1410/i,
  stations: /^(uk-railway-)?stations\b/i,
  airports: /airports/i,
  'translink-stations': /^(ni-railways|translink).*stations/i,
  'translink-stops': /^translink.*stop/i,
  naptan: /^(naptan-stops|naptan\.|stops\.)/i,
};

/** Returns the path of each source's CSV file; of several, the last by name. */
export function findNationalFiles(
  dataDirectory: string
): ImportOptions['addresses'] {
  const fileNames = readdirSync(dataDirectory)
    .filter((fileName) => /\.csv(\.gz)?$/i.test(fileName))
    .sort();
  const entries = FILE_KINDS.flatMap((kind) => {
    const fileName = fileNames.findLast((name) =>
      FILE_NAME_PATTERNS[kind].test(name)
    );
    return fileName ? [[kind, join(dataDirectory, fileName)] as const] : [];
  });
  if (entries.length === 0) {
    throw new Error(
      `${dataDirectory} has no location file; docs/locations.md lists the names.`
    );
  }
  return Object.fromEntries(entries);
}
