export type ModelName = 'faceEmbedding' | 'faceLiveness';

export interface ModelRunner {
  /** Rejects an input of the wrong length. Calls are serialised, and the caller owns the output. */
  run(input: Float32Array): Promise<Float32Array>;
}

export interface ModelLoader {
  loadModel(name: ModelName): Promise<ModelRunner>;
}
