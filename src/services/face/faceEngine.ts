import type { DetectedFace, PixelImage } from '../../device/camera';
import type { ModelLoader, ModelName, ModelRunner } from '../../device/models';
import {
  cropAlignedFace,
  cropFaceSurroundings,
  EMBEDDING_CROP_SIZE,
  LIVENESS_CROP_SIZE,
  mirrorAlignedFace,
} from './faceCrops';
import { averageVectors, normalizeVector, type FaceVector } from './faceVector';

const INPUT_SIZES: Record<ModelName, number> = {
  faceEmbedding: EMBEDDING_CROP_SIZE,
  faceLiveness: LIVENESS_CROP_SIZE,
};

/** A face is required because the model gives any two blank images a high similarity. */
export interface FaceImage {
  image: PixelImage;
  face: DetectedFace;
}

export interface FaceEngine {
  /** Loads both models and runs each once, so that the first person does not wait for that. */
  warmUpModels(): Promise<void>;
  /** The average of the embeddings of the aligned face and of its mirror image. */
  embedFace(faceImage: FaceImage): Promise<FaceVector>;
  /** The probability, from 0 to 1, that the face is live rather than a picture. */
  scoreLiveness(faceImage: FaceImage): Promise<number>;
}

/** Each model loads at its first use. A failed load is repeated at the next use. */
export function createFaceEngine(models: ModelLoader): FaceEngine {
  const runners: Partial<Record<ModelName, Promise<ModelRunner>>> = {};

  async function loadRunner(name: ModelName): Promise<ModelRunner> {
    const runner = await models.loadModel(name);
    await runner.run(new Float32Array(INPUT_SIZES[name] ** 2 * 3));
    return runner;
  }

  function getRunner(name: ModelName): Promise<ModelRunner> {
    return (runners[name] ??= loadRunner(name).catch(error => {
      delete runners[name];
      throw error;
    }));
  }

  return {
    async warmUpModels() {
      await Promise.all([getRunner('faceEmbedding'), getRunner('faceLiveness')]);
    },
    async embedFace({ image, face }) {
      const runner = await getRunner('faceEmbedding');
      const crop = cropAlignedFace(image, face.landmarks);
      const outputs = await Promise.all([runner.run(crop), runner.run(mirrorAlignedFace(crop))]);
      return averageVectors(outputs.map(normalizeVector));
    },
    async scoreLiveness({ image, face }) {
      const runner = await getRunner('faceLiveness');
      const [liveProbability] = await runner.run(cropFaceSurroundings(image, face.box));
      return liveProbability;
    },
  };
}
