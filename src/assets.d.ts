/** Metro resolves these files to a module for `Asset.fromModule`. */
declare module '*.bin' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pbf' {
  export { default } from '*.bin';
}

declare module '*.pmtiles' {
  export { default } from '*.bin';
}
