import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentSources, findMissingModels } from './bundleContents';

test('finds sources of the development directories only', () => {
  const developmentPaths = ['dev/main.tsx', 'test/app/renderApp.tsx', 'tools/api/generateApi.ts'];
  const releasePaths = ['src/device/Device.ts', 'node_modules/library/dev/index.js'];

  const sourcePaths = [...developmentPaths, ...releasePaths].map(file => path.resolve(file));

  expect(findDevelopmentSources(sourcePaths)).toEqual(developmentPaths.map(path.normalize));
});

test('accepts a renamed model and reports a truncated one', () => {
  const assetDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-'));
  copyFileSync('assets/models/face_embedding.tflite', `${assetDirectory}/renamed.tflite`);
  writeFileSync(`${assetDirectory}/face_liveness.tflite`, '');

  const missingModels = findMissingModels(assetDirectory);

  rmSync(assetDirectory, { recursive: true });
  expect(missingModels).toEqual(['assets/models/face_liveness.tflite']);
});
