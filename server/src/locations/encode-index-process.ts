/**
 * Child process of `exportLocationIndex`. Its argument is the index metadata as
 * JSON. It reads lines of comma-separated locations from standard input, and
 * writes the binary index to standard output.
 */
import { createInterface } from 'node:readline';

import type { Location } from '@rightaway/contract';
import { encodeLocationIndex } from '@rightaway/location-index';

const [metadataJson = ''] = process.argv.slice(2);
const locations: Location[] = [];
for await (const line of createInterface({ input: process.stdin })) {
  locations.push(...JSON.parse(`[${line}]`));
}
process.stdout.write(encodeLocationIndex(locations, JSON.parse(metadataJson)));
