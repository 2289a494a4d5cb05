import { FOOD_MODEL } from '@/constants/foodModel';
import type { Weights } from './checkpoint';
import { createLayers, WIDTH } from './layers';
import { ELEMENT, OnnxGraph } from './onnxGraph';

const PATCH = 16;
export const TEXT_TOKENS = 64;

/** One row for each 16 by 16 patch, with colours from -1 to 1. */
function patchesOf(graph: OnnxGraph): string {
  const across = FOOD_MODEL.edge / PATCH;
  const levels = graph.apply('Cast', [graph.input], { to: ELEMENT.float32 });
  const scaled = graph.apply('Mul', [levels, graph.scalar(2 / 255)]);
  const centred = graph.apply('Sub', [scaled, graph.scalar(1)]);
  const grid = graph.reshape(centred, [across, PATCH, across, PATCH, 3]);
  const patches = graph.apply('Transpose', [grid], { perm: [0, 2, 4, 1, 3] });
  return graph.reshape(patches, [across * across, -1]);
}

/** The half that the app ships, as an ONNX file: RGB bytes in, an embedding out. */
export function buildImageTower(weights: Weights): Uint8Array {
  const { edge } = FOOD_MODEL;
  const graph = new OnnxGraph(ELEMENT.uint8, [edge, edge, 3]);
  const layers = createLayers(graph, weights);
  const patches = layers.linear(patchesOf(graph), 'embeddings.patch_embedding');
  const tokens = layers.normalise(layers.encode(patches), 'post_layernorm');

  // A learnt probe pools the patches. Its query, key and value weights are stacked.
  const third = (name: string, part: number) => {
    const stack = weights(`head.attention.in_proj_${name}`);
    const size = stack.length / 3;
    return stack.subarray(part * size, (part + 1) * size);
  };
  const project = (x: string, part: number) =>
    layers.affine(x, third('weight', part), third('bias', part));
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
  const last = graph.row(layers.encode(graph.input), TEXT_TOKENS - 1);
  const normal = layers.normalise(last, 'final_layer_norm');
  return graph.toFile(layers.linear(normal, 'head'), [1, WIDTH]);
}
