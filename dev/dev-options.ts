import { parseArgs } from 'node:util';

import { getLanAddress, isPortInUse } from './network';

const MAX_PORT = 65_535;

export interface DevOptions {
  /** Whether the API and Expo accept connections from other devices. */
  readonly isLan: boolean;
  /** The name under which the app reaches this machine. */
  readonly hostname: string;
  readonly databaseName: string;
  /** The directory of the national location files, in place of the sample. */
  readonly dataDirectory: string | undefined;
  readonly apiPort: number;
  readonly fakeFeedPort: number;
  readonly expoPort: number;
}

async function parseFreePort(
  optionName: string,
  text: string
): Promise<number> {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `--${optionName} must be an integer from 1 to ${MAX_PORT}, received ${text}`
    );
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or run: npm run dev -- --${optionName} PORT`
    );
  }
  return port;
}

/** Reads the command line, and throws if a port is invalid or in use. */
export async function readDevOptions(): Promise<DevOptions> {
  const dataDirectory = process.env.LOCATION_DATA_DIRECTORY || undefined;
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      database: {
        type: 'string',
        default: dataDirectory ? 'rightaway_dev_national' : 'rightaway_dev',
      },
      'api-port': { type: 'string', default: '3000' },
      'feeds-port': { type: 'string', default: '3001' },
      'expo-port': { type: 'string', default: '8081' },
    },
  });
  return {
    isLan: values.lan,
    hostname: values.lan
      ? process.env.REACT_NATIVE_PACKAGER_HOSTNAME || getLanAddress()
      : 'localhost',
    databaseName: values.database,
    dataDirectory,
    apiPort: await parseFreePort('api-port', values['api-port']),
    fakeFeedPort: await parseFreePort('feeds-port', values['feeds-port']),
    expoPort: await parseFreePort('expo-port', values['expo-port']),
  };
}
