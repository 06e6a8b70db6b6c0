import latinGlyphs from '@/assets/glyphs/0-255.pbf';
import latinExtendedGlyphs from '@/assets/glyphs/256-511.pbf';
import latinAdditionalGlyphs from '@/assets/glyphs/7680-7935.pbf';
import punctuationGlyphs from '@/assets/glyphs/8192-8447.pbf';

export { default as COVERAGE_MODULE } from '@/assets/generated/street-coverage.bin';
export { default as ARCHIVE_MODULE } from '@/assets/generated/streets.pmtiles';

export type AssetModule = typeof latinGlyphs;

export const GLYPH_MODULES: Readonly<Record<string, AssetModule>> = {
  '0-255': latinGlyphs,
  '256-511': latinExtendedGlyphs,
  '7680-7935': latinAdditionalGlyphs,
  '8192-8447': punctuationGlyphs,
};
