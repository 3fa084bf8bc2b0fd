import { CachesDirectoryPath, copyFileRes, unlink } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import faceEmbedding from '../../../assets/models/face_embedding.tflite';
import faceLiveness from '../../../assets/models/face_liveness.tflite';
import type { ModelLoader, ModelName, ModelRunner } from '../models';

const MODEL_ASSET_IDS: Record<ModelName, number> = { faceEmbedding, faceLiveness };

async function loadModelAsset(assetId: number): Promise<TfliteModel> {
  const { uri } = Image.resolveAssetSource(assetId);
  if (uri.includes('://')) {
    return loadTensorflowModel({ url: uri }, []);
  }

  // In an Android release build, `uri` is a raw resource name, and fast-tflite reads only URLs.
  const fileName = `${uri}.tflite`;
  const path = `${CachesDirectoryPath}/${fileName}`;
  await copyFileRes(fileName, path);
  try {
    return await loadTensorflowModel({ url: `file://${path}` }, []);
  } finally {
    await unlink(path);
  }
}

function createModelRunner(name: ModelName, model: TfliteModel): ModelRunner {
  const inputLength = model.inputs[0].shape.reduce((product, size) => product * size);
  let previousRun: Promise<unknown> = Promise.resolve();

  async function runInference(input: Float32Array): Promise<Float32Array> {
    // fast-tflite ignores an input of the wrong size and runs the previous person's input again.
    if (input.length !== inputLength) {
      throw new RangeError(`Model ${name} expects ${inputLength} floats, got ${input.length}`);
    }
    // It reads the whole ArrayBuffer of a view, and overwrites its output buffer on every run.
    const [output] = await model.run([input.slice().buffer]);
    return new Float32Array(output).slice();
  }

  return {
    run(input) {
      // The interpreter has no lock.
      const result = previousRun.then(() => runInference(input));
      previousRun = Promise.allSettled([result]);
      return result;
    },
  };
}

export const nativeModels: ModelLoader = {
  loadModel: async name => createModelRunner(name, await loadModelAsset(MODEL_ASSET_IDS[name])),
};
