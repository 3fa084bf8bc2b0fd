import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODEL_PATHS = ['assets/models/face_embedding.tflite', 'assets/models/face_liveness.tflite'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'tools'];

/** Returns the entries of a source map's `sources` that must not ship, relative to the project. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]));
}

/** Compares content, because each platform renames its assets. */
export function findMissingModels(assetDirectory: string): string[] {
  const bundledModels = readdirSync(assetDirectory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.tflite'))
    .map(fileName => readFileSync(path.join(assetDirectory, fileName)));

  return MODEL_PATHS.filter(modelPath => {
    const expected = readFileSync(modelPath);
    return !bundledModels.some(model => model.equals(expected));
  });
}
