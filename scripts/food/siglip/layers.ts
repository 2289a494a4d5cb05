import type { Weights } from './checkpoint';
import { type OnnxGraph, RUNTIME_DOMAIN } from './onnxGraph';
import { blockProduct, type Product } from './products';

export const WIDTH = 768;
const DEPTH = 12;
const HEADS = 12;
const HEAD_WIDTH = WIDTH / HEADS;

/** How the encoder multiplies: its wide feed-forward values, and all the others. */
interface Products {
  wide: Product;
  narrow: Product;
}

const EXACT: Products = { wide: blockProduct, narrow: blockProduct };

/** The transformer parts that SigLIP's two halves share. A value is a matrix with one row for each token. */
export function createLayers(graph: OnnxGraph, weights: Weights) {
  const add = (...terms: [string, string]) => graph.apply('Add', terms);

  const linear = (x: string, name: string, product = blockProduct) =>
    product(graph, x, weights(`${name}.weight`), weights(`${name}.bias`));

  function normalise(x: string, name: string) {
    const gain = graph.constant(weights(`${name}.weight`));
    const bias = graph.constant(weights(`${name}.bias`));
    return graph.apply('LayerNormalization', [x, gain, bias], {
      epsilon: 1e-6,
    });
  }

  function feedForward(x: string, name: string, products = EXACT) {
    const wide = linear(x, `${name}.fc1`, products.narrow);
    const active = graph.apply('FastGelu', [wide], {}, RUNTIME_DOMAIN);
    return linear(active, `${name}.fc2`, products.wide);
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

  function encoderLayer(x: string, name: string, products: Products) {
    const normal = normalise(x, `${name}.layer_norm1`);
    const project = (part: string) =>
      linear(normal, `${name}.self_attn.${part}_proj`, products.narrow);
    const attention = attend(project('q'), project('k'), project('v'));
    const attended = add(
      x,
      linear(attention, `${name}.self_attn.out_proj`, products.narrow),
    );
    const next = normalise(attended, `${name}.layer_norm2`);
    return add(attended, feedForward(next, `${name}.mlp`, products));
  }

  const positions = (...shape: number[]) =>
    graph.constant(weights('embeddings.position_embedding.weight'), [
      ...shape,
      WIDTH,
    ]);

  function encode(tokens: string, products = EXACT) {
    let x = tokens;
    for (let layer = 0; layer < DEPTH; layer++) {
      x = encoderLayer(x, `encoder.layers.${layer}`, products);
    }
    return x;
  }

  return { add, positions, linear, normalise, feedForward, attend, encode };
}
