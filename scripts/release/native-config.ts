import { existsSync, readFileSync } from 'node:fs';

import * as z from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import { runExpoCli } from './expo-cli';

const EXPECTED_PERMISSIONS = [
  'NSLocationWhenInUseUsageDescription',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
];

const IOS_PERMISSION_KEY = /UsageDescription|^UIBackgroundModes$/;
const ANDROID_PERMISSION_NAME =
  /(?<=<uses-permission[^>]*android:name=")[^"]+/g;

const elementsSchema = z.array(
  z.object({ $: z.record(z.string(), z.string()) })
);
const propertyListSchema = z.record(z.string(), z.unknown());

const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({
        infoPlist: propertyListSchema,
        entitlements: propertyListSchema,
      }),
      android: z.object({
        manifest: z.object({
          manifest: z.object({
            'uses-permission': elementsSchema,
            application: elementsSchema,
          }),
        }),
      }),
    }),
  }),
});

export interface NativeConfig {
  /** iOS usage description keys and entitlements, and Android permissions. */
  readonly permissions: readonly string[];
  readonly isAndroidBackupAllowed: boolean;
}

/** Gradle merges these into the app's manifest; introspection omits them. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap(
      (file) => readFileSync(file, 'utf8').match(ANDROID_PERMISSION_NAME) ?? []
    );
}

/** Evaluates app.json and its plugins as `expo prebuild` would. */
export async function readNativeConfig(): Promise<NativeConfig> {
  const output = await runExpoCli(['config', '--type', 'introspect', '--json']);
  const { ios, android } = introspectionSchema.parse(JSON.parse(output))
    ._internal.modResults;
  const { manifest } = android.manifest;

  const permissions = new Set([
    ...Object.keys(ios.infoPlist).filter((key) => IOS_PERMISSION_KEY.test(key)),
    ...Object.keys(ios.entitlements),
    ...listLibraryPermissions(),
  ]);
  for (const { $: attributes } of manifest['uses-permission']) {
    const name = attributes['android:name'] ?? '';
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  return {
    permissions: [...permissions].sort(),
    isAndroidBackupAllowed:
      manifest.application[0]?.$['android:allowBackup'] !== 'false',
  };
}

export function findNativeConfigProblems({
  permissions,
  isAndroidBackupAllowed,
}: NativeConfig): string[] {
  return [
    ...permissions
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `Unexpected permission ${name}; remove it in app.json.`),
    ...EXPECTED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `Missing permission ${name}; add it in app.json.`
    ),
    ...(isAndroidBackupAllowed
      ? ['android.allowBackup must be false in app.json.']
      : []),
  ];
}
