/** Mocks react-native-fast-tflite, with its defects, around another model runtime. */
import { scriptedModelLoader } from '../../dev/standIns/camera/scriptedFaces';
import { readUri } from './fileSystemMock';

export const IOS_BUNDLE_URL = 'file:///Lintel.app';

export const tflite = { modelLoader: scriptedModelLoader };

export function resetTflite() {
  tflite.modelLoader = scriptedModelLoader;
}

export async function loadTensorflowModel({ url }: { url: string }) {
  if (!url.startsWith(IOS_BUNDLE_URL) && !readUri(url)) {
    throw new Error(`FileNotFoundException: ${url}`);
  }
  const name = url.includes('embedding') ? 'faceEmbedding' : 'faceLiveness';
  const size = name === 'faceEmbedding' ? 112 : 128;
  const runner = await tflite.modelLoader.loadModel(name);
  const inputTensor = new Float32Array(size * size * 3);
  let outputTensor: Float32Array | undefined;

  return {
    inputs: [{ shape: [1, size, size, 3] }],
    async run([input]: ArrayBuffer[]) {
      if (input.byteLength === inputTensor.byteLength) {
        inputTensor.set(new Float32Array(input));
      }
      // The interpreter runs later, on whatever its input tensor holds by then.
      await Promise.resolve();
      const output = await runner.run(inputTensor.slice());
      outputTensor ??= new Float32Array(output.length);
      outputTensor.set(output);
      return [outputTensor.buffer];
    },
  };
}
