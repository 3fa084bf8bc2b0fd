import { loadAndCompile, Tensor } from '@litertjs/core';

import type { ModelLoader, ModelName } from '../../../src/device/models';

export type ModelFileName = ModelName | 'faceDetection' | 'faceMeshArchive';

/** Resolves with a model file's content, once LiteRT is ready to compile it. */
export type ModelFileReader = (name: ModelFileName) => Promise<Uint8Array>;

/** Resolves with a copy of each output tensor. */
export type LiteRtModel = (input: Float32Array) => Promise<Float32Array[]>;

/** LiteRT writes its start-up messages to the error stream. */
export function printLiteRtError(line: string): void {
  if (!/^(INFO|WARNING): /.test(line)) {
    console.error(line);
  }
}

export async function compileModel(content: Uint8Array): Promise<LiteRtModel> {
  const model = await loadAndCompile(content, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return async input => {
    const inputTensor = new Tensor(new Float32Array(input), shape);
    const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete());
    const outputs = outputTensors.map(tensor => new Float32Array(tensor.toTypedArray()));
    outputTensors.forEach(tensor => tensor.delete());
    return outputs;
  };
}

export function createModelLoader(readModelFile: ModelFileReader): ModelLoader {
  return {
    async loadModel(name) {
      const runModel = await compileModel(await readModelFile(name));
      return { run: async input => (await runModel(input))[0] };
    },
  };
}
