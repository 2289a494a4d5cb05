/** What `npm run food:model` builds and every host loads. */
export const FOOD_MODEL = {
  /** Inside `assets/bundled`. */
  path: 'food/siglip2-image.onnx',
  sha256: '6827724d8d58076fb11fbaef600b65d6e2f8ef8142621161d055eabdc19befab',
  /** The side, in pixels, of the square that it looks at. */
  edge: 224,
  /** Enough to tell food from a view, for two fifths of the work. */
  glanceEdge: 144,
  patch: 16,
  /** How many numbers describe the look of a dish. */
  lookSize: 128,
  input: 'input',
  output: 'embedding',
} as const;
