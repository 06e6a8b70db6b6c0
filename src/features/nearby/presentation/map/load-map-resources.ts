import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { streetCoverageSchema } from '../../domain/street-coverage';
import {
  ARCHIVE_MODULE,
  type AssetModule,
  COVERAGE_MODULE,
  GLYPH_MODULES,
} from './map-asset-modules';
import { LABEL_FONT } from './map-config';
import type { MapResources } from './map-view.types';

async function openAssetFile(assetModule: AssetModule): Promise<File> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri);
}

/** expo-asset renames files, and MapLibre reads `<font>/<range>.pbf`. */
async function copyGlyphs(glyphDirectory: Directory): Promise<void> {
  const fontDirectory = new Directory(glyphDirectory, LABEL_FONT);
  fontDirectory.create({ intermediates: true, idempotent: true });
  await Promise.all(
    Object.entries(GLYPH_MODULES).map(async ([range, assetModule]) =>
      (await openAssetFile(assetModule)).copy(
        new File(fontDirectory, `${range}.pbf`),
        { overwrite: true }
      )
    )
  );
}

/** Makes the bundled tiles and glyphs readable as files, and takes MapLibre offline. */
export async function loadMapResources(): Promise<MapResources> {
  // On iOS a new map view requests MapLibre's hosted demo style before it
  // receives ours. With an unknown scheme, that fails without a connection.
  TransformRequestManager.addUrlTransform({
    id: 'block-network',
    find: '^https?://.*',
    replace: 'blocked://request',
  });

  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  const [archiveFile, coverageFile] = await Promise.all([
    openAssetFile(ARCHIVE_MODULE),
    openAssetFile(COVERAGE_MODULE),
    copyGlyphs(glyphDirectory),
  ]);
  return {
    archiveUrl: `pmtiles://${archiveFile.uri}`,
    glyphsUrl: glyphDirectory.uri.replace(/\/?$/, '/{fontstack}/{range}.pbf'),
    coverage: streetCoverageSchema.parse(JSON.parse(await coverageFile.text())),
  };
}
