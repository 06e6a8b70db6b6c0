/**
 * Child process of `exportLocationIndex`. Standard input holds lines of JSON:
 * the index metadata, then arrays of locations. Standard output gets the index.
 */
import { createInterface } from 'node:readline';

import type { Location } from '@rightaway/contract';
import {
  encodeLocationIndex,
  type IndexMetadata,
} from '@rightaway/location-index';

let metadata: IndexMetadata | undefined;
const locations: Location[] = [];
for await (const line of createInterface({ input: process.stdin })) {
  if (metadata) locations.push(...JSON.parse(line));
  else metadata = JSON.parse(line);
}
if (metadata) process.stdout.write(encodeLocationIndex(locations, metadata));
