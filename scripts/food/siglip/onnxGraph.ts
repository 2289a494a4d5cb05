import protobuf from 'protobufjs';
import { FOOD_MODEL } from '@/constants/foodModel';

// The fields of the ONNX file format that these graphs use.
const SCHEMA = `syntax = "proto2";
message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
message Opset { optional string domain = 1; optional int64 version = 2; }
message Graph { repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5; repeated Port inputs = 11; repeated Port outputs = 12; }
message Node { repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4; repeated Attribute attributes = 5; optional string domain = 7; }
message Attribute { optional string name = 1; optional float real = 2; optional int64 whole = 3; optional string text = 4; repeated int64 wholes = 8; optional int32 kind = 20; }
message Tensor { repeated int64 shape = 1; optional int32 element = 2; optional string name = 8; optional bytes data = 9; }
message Port { optional string name = 1; optional PortType type = 2; }
message PortType { optional TensorType tensor = 1; }
message TensorType { optional int32 element = 1; optional Shape shape = 2; }
message Shape { repeated Axis axes = 1; }
message Axis { optional int64 size = 1; }`;

const IR_VERSION = 9;
export const RUNTIME_DOMAIN = 'com.microsoft';
const OPSETS = [
  { domain: '', version: 20 },
  { domain: RUNTIME_DOMAIN, version: 1 },
];
export const ELEMENT = { float32: 1, uint8: 2, int8: 3, int64: 7 };

type Values = Float32Array | Uint8Array | Int8Array | BigInt64Array;
type AttributeValue = number | number[] | string;

function attribute([name, value]: [string, AttributeValue]) {
  if (Array.isArray(value)) {
    return { name, kind: 7, wholes: value };
  }
  if (typeof value === 'string') {
    return { name, kind: 3, text: value };
  }
  return Number.isInteger(value)
    ? { name, kind: 2, whole: value }
    : { name, kind: 1, real: value };
}

function elementOf(values: Values): number {
  if (values instanceof Float32Array) {
    return ELEMENT.float32;
  }
  if (values instanceof Int8Array) {
    return ELEMENT.int8;
  }
  return values instanceof Uint8Array ? ELEMENT.uint8 : ELEMENT.int64;
}

/** An axis with no size takes any. */
type Shape = (number | undefined)[];

const port = (name: string, element: number, shape: Shape) => ({
  name,
  type: { tensor: { element, shape: { axes: shape.map(size => ({ size })) } } },
});

/** Builds a graph with one input and one output. Each method gives the name of the value that it adds. */
export class OnnxGraph {
  readonly input = FOOD_MODEL.input;
  private readonly inputPort: object;
  private readonly nodes: object[] = [];
  private readonly constants: object[] = [];
  private readonly shared = new Map<string, string>();

  constructor(inputElement: number, inputShape: Shape) {
    this.inputPort = port(this.input, inputElement, inputShape);
  }

  constant(values: Values, shape = [values.length]): string {
    const name = `c${this.constants.length}`;
    const { buffer, byteOffset, byteLength } = values;
    const data = new Uint8Array(buffer, byteOffset, byteLength);
    this.constants.push({ name, shape, element: elementOf(values), data });
    return name;
  }

  scalar(value: number): string {
    return this.constant(Float32Array.of(value), []);
  }

  apply(
    operator: string,
    inputs: string[],
    settings: Record<string, AttributeValue> = {},
    domain = '',
  ): string {
    const name = `v${this.nodes.length}`;
    const attributes = Object.entries(settings).map(attribute);
    this.nodes.push({ operator, domain, inputs, outputs: [name], attributes });
    return name;
  }

  wholes(values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  /** Adds a value only the first time that `key` asks for it. */
  once(key: string, add: () => string): string {
    const name = this.shared.get(key) ?? add();
    this.shared.set(key, name);
    return name;
  }

  reshape(value: string, shape: number[]): string {
    return this.apply('Reshape', [value, this.wholes(shape)]);
  }

  row(matrix: string, index: number): string {
    return this.apply('Gather', [matrix, this.wholes([index])]);
  }

  toFile(result: string, shape: number[]): Uint8Array {
    const { output } = FOOD_MODEL;
    const last = { operator: 'Identity', inputs: [result], outputs: [output] };
    const graph = {
      name: 'siglip',
      nodes: [...this.nodes, last],
      constants: this.constants,
      inputs: [this.inputPort],
      outputs: [port(output, ELEMENT.float32, shape)],
    };
    return protobuf
      .parse(SCHEMA)
      .root.lookupType('Model')
      .encode({ irVersion: IR_VERSION, opsets: OPSETS, graph })
      .finish();
  }
}
