import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources, findMissingModels } from './bundleContents';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary || (process.platform === 'linux' && process.arch !== 'x64')) {
    console.warn(`${bundlePath}: not compiled, no hermesc for ${process.platform} ${process.arch}`);
    return;
  }
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', binary),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

function buildBundle(platform: string): void {
  const outputDirectory = path.join('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // These are the options that Gradle and Xcode pass for a release build.
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const problems = [
    ...findDevelopmentSources(sources).map(sourcePath => `contains ${sourcePath}`),
    ...findMissingModels(outputDirectory).map(modelPath => `lacks ${modelPath}`),
  ];
  if (problems.length > 0) {
    throw new Error(`The ${platform} bundle ${problems.join(', ')}`);
  }

  compileBytecode(bundlePath, bytecodePath);
}

buildBundle('android');
buildBundle('ios');
