/** Metro resolves an asset import to its id in the asset registry. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
