import { Asset } from 'expo-asset';

import bundledIndexAsset from '@/assets/generated/locations.bin';

import type { IndexFiles } from './index-files.types';

function openCache(): Promise<Cache> {
  return caches.open('rightaway:locations');
}

export function createIndexFiles(): IndexFiles {
  return {
    async readBundledFile() {
      const response = await fetch(Asset.fromModule(bundledIndexAsset).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async readDownload(name) {
      const response = await (await openCache()).match(`/${name}`);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async writeDownload(name, bytes) {
      await (await openCache()).put(`/${name}`, new Response(bytes.slice()));
    },
    async deleteDownload(name) {
      await (await openCache()).delete(`/${name}`);
    },
  };
}
