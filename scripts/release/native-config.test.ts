import { expect, test } from 'vitest';

import { findNativeConfigProblems, readNativeConfig } from './native-config';

test('the native projects request only foreground location and internet, and no backup', async () => {
  const nativeConfig = await readNativeConfig();

  expect(nativeConfig).toEqual({
    permissions: [
      'NSLocationWhenInUseUsageDescription',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
    ],
    isAndroidBackupAllowed: false,
  });
  expect(findNativeConfigProblems(nativeConfig)).toEqual([]);
});

test('reports an extra permission, a missing permission and enabled backup', () => {
  const problems = findNativeConfigProblems({
    permissions: [
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
    isAndroidBackupAllowed: true,
  });

  expect(problems).toEqual([
    expect.stringContaining('Unexpected permission NSLocationAlways'),
    expect.stringContaining('Missing permission android.permission.INTERNET'),
    expect.stringContaining('android.allowBackup'),
  ]);
});
