import axios from 'axios';
import { Asset } from 'expo-asset';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import { streetCoverageSchema } from '../../domain/street-coverage';
import {
  ARCHIVE_MODULE,
  type AssetModule,
  COVERAGE_MODULE,
  GLYPH_MODULES,
} from './map-asset-modules';
import { LABEL_FONT } from './map-config';
import type { MapResources } from './map-view.types';

const ARCHIVE_KEY = 'streets';

async function downloadAsset(assetModule: AssetModule): Promise<Blob> {
  const { uri } = Asset.fromModule(assetModule);
  return (await axios.get<Blob>(uri, { responseType: 'blob' })).data;
}

/** The download starts at the first read, so that stops are drawn before it ends. */
function registerArchive(): void {
  let download: Promise<Blob> | undefined;
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => ARCHIVE_KEY,
      async getBytes(offset, length) {
        const archive = await (download ??= downloadAsset(ARCHIVE_MODULE));
        return {
          data: await archive.slice(offset, offset + length).arrayBuffer(),
        };
      },
    })
  );
  addProtocol('pmtiles', protocol.tile);
}

async function registerGlyphs(): Promise<void> {
  const filesByUrl = new Map<string, Blob>();
  await Promise.all(
    Object.entries(GLYPH_MODULES).map(async ([range, assetModule]) =>
      filesByUrl.set(
        `glyphs://${LABEL_FONT}/${range}`,
        await downloadAsset(assetModule)
      )
    )
  );
  addProtocol('glyphs', async ({ url }) => ({
    data: await (filesByUrl.get(url) ?? new Blob()).arrayBuffer(),
  }));
}

/**
 * Downloads the archive whole, and every glyph range: a request for one tile,
 * or for the range of Welsh letters, would tell the host where the user is.
 */
export async function loadMapResources(): Promise<MapResources> {
  setWorkerUrl('/generated/maplibre-gl-worker.mjs');
  registerArchive();
  const [coverageFile] = await Promise.all([
    downloadAsset(COVERAGE_MODULE),
    registerGlyphs(),
  ]);
  return {
    archiveUrl: `pmtiles://${ARCHIVE_KEY}`,
    glyphsUrl: 'glyphs://{fontstack}/{range}',
    coverage: streetCoverageSchema.parse(JSON.parse(await coverageFile.text())),
  };
}
