import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { encodeTestIndex } from '../../../../packages/location-index/src/testing/test-index';

export * from '../../../../packages/location-index/src/testing/test-index';

/** Makes `bytes` the app's bundled index, in jest-expo's in-memory file system. */
export function installBundledIndex(bytes: Uint8Array = encodeTestIndex()) {
  const file = new File(Paths.bundle, 'locations.bin');
  file.writeSync(bytes);
  jest.spyOn(Asset, 'fromModule').mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri }),
  } as Asset);
}
