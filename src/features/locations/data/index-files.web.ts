import { Asset } from 'expo-asset';

import bundledIndexAsset from '@/assets/generated/locations.bin';

import type { IndexFiles } from './index-files.types';

function openCache(): Promise<Cache> {
  return caches.open('rightaway:locations');
}

/** `response.arrayBuffer()` would copy the whole body in one long task. */
async function readBytes(response: Response): Promise<Uint8Array> {
  const blob = await response.blob();
  return new Uint8Array(await blob.arrayBuffer());
}

export function createIndexFiles(): IndexFiles {
  return {
    async readBundledFile() {
      const response = await fetch(Asset.fromModule(bundledIndexAsset).uri);
      return readBytes(response);
    },
    async readDownload(name) {
      const response = await (await openCache()).match(`/${name}`);
      return response && readBytes(response);
    },
    async writeDownload(name, bytes) {
      await (await openCache()).put(`/${name}`, new Response(bytes.slice()));
    },
    async deleteDownload(name) {
      await (await openCache()).delete(`/${name}`);
    },
  };
}
