import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Returns the variables of `.env` without adding them to `process.env`. */
export function readEnvFile(): NodeJS.Dict<string> {
  return existsSync('.env')
    ? parseEnv(new TextDecoder().decode(readFileSync('.env')))
    : {};
}
