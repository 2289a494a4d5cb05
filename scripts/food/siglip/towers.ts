import { FOOD_MODEL } from '@/constants/foodModel';
import type { Weights } from './checkpoint';
import { createLayers, WIDTH } from './layers';
import { ELEMENT, OnnxGraph } from './onnxGraph';
import { blockProduct, mixedProduct, rowScaledProduct } from './products';

export const TEXT_TOKENS = 64;

/** A grid of patches, with colours from -1 to 1. */
function patchesOf(graph: OnnxGraph): string {
  const levels = graph.apply('Cast', [graph.input], { to: ELEMENT.float32 });
  const scaled = graph.apply('Mul', [levels, graph.scalar(2 / 255)]);
  const centred = graph.apply('Sub', [scaled, graph.scalar(1)]);
  const patches = graph.apply('Transpose', [centred], {
    perm: [0, 2, 4, 1, 3],
  });
  return graph.reshape(patches, [0, 0, -1]);
}

/**
 * The half that the app ships, as an ONNX file: a square of RGB bytes in, an
 * embedding out. The square can be any number of patches across.
 */
export function buildImageTower(weights: Weights): Uint8Array {
  const { edge, patch } = FOOD_MODEL;
  const graph = new OnnxGraph(ELEMENT.uint8, [
    undefined,
    patch,
    undefined,
    patch,
    3,
  ]);
  const layers = createLayers(graph, weights);
  const patches = layers.linear(patchesOf(graph), 'embeddings.patch_embedding');
  const learnt = layers.positions(edge / patch, edge / patch);
  const positions = graph.apply(
    'Resize',
    [learnt, '', '', graph.apply('Shape', [patches])],
    { mode: 'linear', coordinate_transformation_mode: 'align_corners' },
  );
  const encoded = layers.encode(
    graph.reshape(layers.add(patches, positions), [-1, WIDTH]),
    { narrow: mixedProduct, wide: rowScaledProduct },
  );
  const tokens = layers.normalise(encoded, 'post_layernorm');

  // A learnt probe pools the patches. Its query, key and value weights are stacked.
  const third = (name: string, part: number) => {
    const stack = weights(`head.attention.in_proj_${name}`);
    const size = stack.length / 3;
    return stack.subarray(part * size, (part + 1) * size);
  };
  const project = (x: string, part: number) =>
    blockProduct(graph, x, third('weight', part), third('bias', part));
  const probe = graph.constant(weights('head.probe'), [1, WIDTH]);
  const pooled = layers.linear(
    layers.attend(project(probe, 0), project(tokens, 1), project(tokens, 2)),
    'head.attention.out_proj',
  );
  const normal = layers.normalise(pooled, 'head.layernorm');
  const embedding = layers.add(pooled, layers.feedForward(normal, 'head.mlp'));
  return graph.toFile(embedding, [1, WIDTH]);
}

/** The half that embeds our dish names: each token's vector in, an embedding out. */
export function buildTextTower(weights: Weights): Uint8Array {
  const graph = new OnnxGraph(ELEMENT.float32, [TEXT_TOKENS, WIDTH]);
  const layers = createLayers(graph, weights);
  const tokens = layers.add(graph.input, layers.positions(TEXT_TOKENS));
  const last = graph.row(layers.encode(tokens), TEXT_TOKENS - 1);
  const normal = layers.normalise(last, 'final_layer_norm');
  return graph.toFile(layers.linear(normal, 'head'), [1, WIDTH]);
}
