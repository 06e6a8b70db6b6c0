import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import bundledIndexAsset from '@/assets/generated/locations.bin';

import type { IndexFiles } from './index-files.types';

/** The cache directory is not backed up. A purged file is downloaded again. */
function getFile(name: string): File {
  return new File(Paths.cache, `locations-${name}.bin`);
}

export function createIndexFiles(): IndexFiles {
  return {
    async readBundledFile() {
      const asset = await Asset.fromModule(bundledIndexAsset).downloadAsync();
      return new File(asset.localUri ?? asset.uri).bytes();
    },
    async readDownload(name) {
      const file = getFile(name);
      return file.exists ? file.bytes() : undefined;
    },
    async writeDownload(name, bytes) {
      const temporaryFile = getFile('temporary');
      await temporaryFile.write(bytes);
      await temporaryFile.move(getFile(name), { overwrite: true });
    },
    async deleteDownload(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}
