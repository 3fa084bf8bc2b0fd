import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import runtimeScriptUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import runtimeWasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import faceDetection from '@mediapipe/face_detection/face_detection_short_range.tflite?url';
import faceMeshArchive from '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data?url';

import faceEmbedding from '../../../assets/models/face_embedding.tflite?url';
import faceLiveness from '../../../assets/models/face_liveness.tflite?url';
import { createFaceDetector } from './faceDetector';
import { createModelLoader, printLiteRtError, type ModelFileName } from './liteRtModel';

const MODEL_URLS = { faceEmbedding, faceLiveness, faceDetection, faceMeshArchive };

function startRuntime(): Promise<unknown> {
  // Emscripten reads its options from the global `Module`.
  Object.assign(self, { Module: { locateFile: () => runtimeWasmUrl, printErr: printLiteRtError } });
  return loadLiteRt(runtimeScriptUrl);
}

async function readModelFile(name: ModelFileName): Promise<Uint8Array> {
  await (getGlobalLiteRtPromise() ?? startRuntime());
  const response = await fetch(MODEL_URLS[name]);
  return new Uint8Array(await response.arrayBuffer());
}

export const browserModelLoader = createModelLoader(readModelFile);
export const browserFaceDetector = createFaceDetector(readModelFile);
