import { type OnnxGraph, RUNTIME_DOMAIN } from './onnxGraph';
import { quantise, ZERO } from './quantise';

/** Adds `x × weightᵀ + bias` to a graph. `x` has one row for each token. */
export type Product = (
  graph: OnnxGraph,
  x: string,
  weight: Float32Array,
  bias: Float32Array,
) => string;

const BLOCK = 128;
/** Lets the runtime multiply in 8-bit integers where the processor can. */
const INTEGER_ACCURACY = 4;

/** A scale for every 128 weights: nearly exact, and slow. */
export const blockProduct: Product = (graph, x, weight, bias) => {
  const [N, K] = [bias.length, weight.length / bias.length];
  const { bytes, scales } = quantise(weight, BLOCK);
  const packed = graph.constant(bytes, [N, K / BLOCK, BLOCK]);
  const product = graph.apply(
    'MatMulNBits',
    [x, packed, graph.constant(scales)],
    { K, N, bits: 8, block_size: BLOCK, accuracy_level: INTEGER_ACCURACY },
    RUNTIME_DOMAIN,
  );
  return graph.apply('Add', [product, graph.constant(bias)]);
};

/** x86 adds pairs of products in 16 bits, which larger weights would overflow. */
const SAFE_STEPS = 64;

/**
 * One integer product for the whole matrix. The runtime rounds all of `x` to
 * one scale, so a few huge values would erase the rest: callers level it first.
 */
const wholeProduct: Product = (graph, x, weight, bias) => {
  const [N, K] = [bias.length, weight.length / bias.length];
  const { bytes, scales } = quantise(weight, K, SAFE_STEPS);
  const columns = new Int8Array(bytes.length);
  for (let at = 0; at < bytes.length; at++) {
    columns[(at % K) * N + Math.floor(at / K)] = (bytes[at] ?? ZERO) - ZERO;
  }
  const noZeroPoint = '';
  return graph.apply(
    'DynamicQuantizeMatMul',
    [
      x,
      graph.constant(columns, [K, N]),
      graph.constant(scales),
      noZeroPoint,
      graph.constant(bias),
    ],
    {},
    RUNTIME_DOMAIN,
  );
};

const MIX = 32;

/** A Hadamard matrix, which is its own inverse but for a factor of its size. */
function hadamard(size: number): number[][] {
  if (size === 1) {
    return [[1]];
  }
  const half = hadamard(size / 2);
  return [1, -1].flatMap(sign =>
    half.map(row => [...row, ...row.map(value => sign * value)]),
  );
}

/** For `x` with a few huge columns: they are spread over their neighbours, and the weights undo that. */
export const mixedProduct: Product = (graph, x, weight, bias) => {
  const mixer = Float32Array.from(hadamard(MIX).flat());
  const unmixing = weight.map((_, at) => {
    const column = at % MIX;
    let sum = 0;
    for (let row = 0; row < MIX; row++) {
      sum +=
        (weight[at - column + row] ?? 0) * (mixer[column * MIX + row] ?? 0);
    }
    return sum / MIX;
  });
  const mixed = graph.once(`mixed ${x}`, () =>
    graph.reshape(
      graph.apply('MatMul', [
        graph.reshape(x, [-1, MIX]),
        graph.constant(mixer, [MIX, MIX]),
      ]),
      [-1, weight.length / bias.length],
    ),
  );
  return wholeProduct(graph, mixed, unmixing, bias);
};

/** For `x` with a few huge rows, and little below zero: each row gets a scale of its own. */
export const rowScaledProduct: Product = (graph, x, weight, bias) => {
  const peaks = graph.apply('Max', [
    graph.apply('ReduceMax', [x, graph.wholes([1])]),
    graph.scalar(1),
  ]);
  const level = graph.apply('Div', [x, peaks]);
  const product = wholeProduct(
    graph,
    level,
    weight,
    new Float32Array(bias.length),
  );
  return graph.apply('Add', [
    graph.apply('Mul', [product, peaks]),
    graph.constant(bias),
  ]);
};
