import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { createFaceDetector } from './faceDetector';
import { createModelLoader, printLiteRtError, type ModelFileName } from './liteRtModel';

const MODEL_PATHS = {
  faceEmbedding: require.resolve('../../../assets/models/face_embedding.tflite'),
  faceLiveness: require.resolve('../../../assets/models/face_liveness.tflite'),
  faceDetection: require.resolve('@mediapipe/face_detection/face_detection_short_range.tflite'),
  faceMeshArchive: require.resolve('@mediapipe/face_mesh/face_mesh_solution_packed_assets.data'),
};

/** The runtime's script is CommonJS inside an ES module package, so `require` cannot load it. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`;
  const runScript = new Function('require', '__dirname', source);
  Object.assign(globalThis, { ModuleFactory: runScript(require, path.dirname(scriptPath)) });
}

/** LiteRT supports only browsers, so this provides the globals of a web worker without a GPU. */
function startRuntime(): Promise<unknown> {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { printErr: printLiteRtError },
  });
  const adapter = { limits: {}, features: new Set(), requestDevice: async () => null };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: Object.assign(globalThis.navigator ?? {}, { gpu: { requestAdapter: () => adapter } }),
  });
  return loadLiteRt(require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js'));
}

async function readModelFile(name: ModelFileName): Promise<Uint8Array> {
  await (getGlobalLiteRtPromise() ?? startRuntime());
  return new Uint8Array(readFileSync(MODEL_PATHS[name]));
}

export const nodeModelLoader = createModelLoader(readModelFile);
export const nodeFaceDetector = createFaceDetector(readModelFile);
