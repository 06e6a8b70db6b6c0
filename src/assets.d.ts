/** Metro resolves these files to a module for `Asset.fromModule`. */
declare module '*.bin' {
  const assetModule: number;
  export default assetModule;
}
