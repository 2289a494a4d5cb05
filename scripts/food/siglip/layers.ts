import type { Weights } from './checkpoint';
import { type OnnxGraph, RUNTIME_DOMAIN } from './onnxGraph';
import { quantise } from './quantise';

export const WIDTH = 768;
const DEPTH = 12;
const HEADS = 12;
const HEAD_WIDTH = WIDTH / HEADS;
const BLOCK = 128;
/** Lets the runtime multiply in 8-bit integers where the processor can. */
const INTEGER_ACCURACY = 4;

/** The transformer parts that SigLIP's two halves share. A value is a matrix with one row for each token. */
export function createLayers(graph: OnnxGraph, weights: Weights) {
  const add = (...terms: [string, string]) => graph.apply('Add', terms);

  function affine(x: string, weight: Float32Array, bias: Float32Array) {
    const [N, K] = [bias.length, weight.length / bias.length];
    const { bytes, scales } = quantise(weight, BLOCK);
    const packed = graph.constant(bytes, [N, K / BLOCK, BLOCK]);
    const product = graph.apply(
      'MatMulNBits',
      [x, packed, graph.constant(scales)],
      { K, N, bits: 8, block_size: BLOCK, accuracy_level: INTEGER_ACCURACY },
      RUNTIME_DOMAIN,
    );
    return add(product, graph.constant(bias));
  }

  const linear = (x: string, name: string) =>
    affine(x, weights(`${name}.weight`), weights(`${name}.bias`));

  function normalise(x: string, name: string) {
    const gain = graph.constant(weights(`${name}.weight`));
    const bias = graph.constant(weights(`${name}.bias`));
    return graph.apply('LayerNormalization', [x, gain, bias], {
      epsilon: 1e-6,
    });
  }

  function feedForward(x: string, name: string) {
    const wide = linear(x, `${name}.fc1`);
    const active = graph.apply('Gelu', [wide], { approximate: 'tanh' });
    return linear(active, `${name}.fc2`);
  }

  function attend(queries: string, keys: string, values: string) {
    const byHead = (x: string, perm = [1, 0, 2]) =>
      graph.apply('Transpose', [graph.reshape(x, [-1, HEADS, HEAD_WIDTH])], {
        perm,
      });
    const scores = graph.apply('Mul', [
      graph.apply('MatMul', [byHead(queries), byHead(keys, [1, 2, 0])]),
      graph.scalar(1 / Math.sqrt(HEAD_WIDTH)),
    ]);
    const shares = graph.apply('Softmax', [scores]);
    const mixed = graph.apply('MatMul', [shares, byHead(values)]);
    const byToken = graph.apply('Transpose', [mixed], { perm: [1, 0, 2] });
    return graph.reshape(byToken, [-1, WIDTH]);
  }

  function encoderLayer(x: string, name: string) {
    const normal = normalise(x, `${name}.layer_norm1`);
    const project = (part: string) =>
      linear(normal, `${name}.self_attn.${part}_proj`);
    const attention = attend(project('q'), project('k'), project('v'));
    const attended = add(x, linear(attention, `${name}.self_attn.out_proj`));
    const next = normalise(attended, `${name}.layer_norm2`);
    return add(attended, feedForward(next, `${name}.mlp`));
  }

  function encode(tokens: string) {
    const positions = weights('embeddings.position_embedding.weight');
    const shape = [positions.length / WIDTH, WIDTH];
    let x = add(tokens, graph.constant(positions, shape));
    for (let layer = 0; layer < DEPTH; layer++) {
      x = encoderLayer(x, `encoder.layers.${layer}`);
    }
    return x;
  }

  return { add, affine, linear, normalise, feedForward, attend, encode };
}
