// The neural networks, each loaded on first use into one WebAssembly heap on one thread.
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { ReaderFile } from './files';
import type { Runtime } from './runtime';

export interface Values {
  data: Float32Array;
  dims: readonly number[];
}

/** Runs a network that has one input, and gives its first output. */
export type RunModel = (model: ReaderFile, input: Values) => Promise<Values>;

/** Remembers what each key gave, but not a failure, so that a later call tries again. */
export function loadedOnce<Key, Value>(
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const loaded = new Map<Key, Promise<Value>>();
  return (key) => {
    const value = loaded.get(key) ?? load(key);
    loaded.set(key, value);
    value.catch(() => loaded.delete(key));
    return value;
  };
}

export function createModels(runtime: Runtime): RunModel {
  const sessionOf = loadedOnce(async (model: ReaderFile) => {
    env.wasm.numThreads = 1;
    env.wasm.wasmBinary ??= await runtime.file('onnx-runtime.wasm');
    // The heap never shrinks, and inputs differ in size, so nothing is set aside between runs.
    return InferenceSession.create(await runtime.file(model), {
      enableCpuMemArena: false,
      enableMemPattern: false,
      logSeverityLevel: 3,
    });
  });

  return async (model, { data, dims }) => {
    const session = await sessionOf(model);
    const outputs = await session.run({ [session.inputNames[0]]: new Tensor(data, dims) });
    const output = outputs[session.outputNames[0]];
    return { data: output.data as Float32Array, dims: output.dims };
  };
}
