import { build } from 'esbuild';

const ENTRY_FILES = [
  'server/src/main.ts',
  'server/src/commands/check-feeds.ts',
  'server/src/commands/export-locations.ts',
  'server/src/commands/import-locations.ts',
  'server/src/locations/encode-index-process.ts',
];

/** Bundles the server and its commands so that they need no node_modules. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ENTRY_FILES,
    entryNames: '[name]',
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: 'external',
    // The bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
  });
}
