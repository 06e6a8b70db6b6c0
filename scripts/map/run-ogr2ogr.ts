import { execFile } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

function findErrorLine(stderr: string): string | undefined {
  return /^(?:ERROR \d+|FAILURE):\s*(.+)/m.exec(stderr)?.[1];
}

/** Runs GDAL's `ogr2ogr` from PATH and returns its standard output. */
export function runOgr2ogr(
  commandArguments: readonly string[]
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(
      'ogr2ogr',
      commandArguments,
      { maxBuffer: MAX_OUTPUT_BYTES },
      (error, stdout, stderr) => {
        // For a truncated extract, GDAL logs an error but exits with status 0.
        const message = findErrorLine(stderr) ?? error?.message;
        if (message === undefined) resolve(stdout);
        else reject(new Error(message));
      }
    );
  });
}

export async function assertPmtilesDriver(): Promise<void> {
  const formats = await runOgr2ogr(['--formats']).catch(() => '');
  if (!formats.includes('PMTiles')) {
    throw new Error(
      'No ogr2ogr with the PMTiles driver is on PATH. Install GDAL 3.8 or later.'
    );
  }
}
