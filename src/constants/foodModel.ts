/** What `npm run food:model` builds and every host loads. */
export const FOOD_MODEL = {
  /** Inside `assets/bundled`. */
  path: 'food/siglip2-image.onnx',
  sha256: '7d51cc0348da8d83277067fb32681af83318154b804a9bb6767697172349d80a',
  /** The side, in pixels, of the square that it looks at. */
  edge: 224,
  input: 'input',
  output: 'embedding',
} as const;
