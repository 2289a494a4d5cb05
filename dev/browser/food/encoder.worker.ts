import wasm from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import * as runtime from 'onnxruntime-web/wasm';
import { openImageEncoder } from '@/services/food/imageEncoder';
import type { ImageEncoder } from '@/types/food';

export interface EncodeRequest {
  modelUrl: string;
  pixels: Uint8Array;
}
export type EncodeReply = { embedding: Float32Array } | { error: string };

runtime.env.wasm.wasmPaths = { wasm };

let encoder: ImageEncoder | undefined;

async function answer(request: EncodeRequest): Promise<EncodeReply> {
  try {
    encoder ??= await openImageEncoder(runtime, request.modelUrl);
    return { embedding: await encoder.encode(request.pixels) };
  } catch (error) {
    return { error: String(error) };
  }
}

self.onmessage = async event => self.postMessage(await answer(event.data));
