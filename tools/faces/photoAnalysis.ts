import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { nodeFaceEngine, readPhoto } from '../../dev/standIns/camera/photoFiles';
import type { MeshFace } from '../../dev/standIns/models/faceDetector';
import { nodeFaceDetector } from '../../dev/standIns/models/nodeModels';
import type { PixelImage } from '../../src/device/camera';
import { computeDistance, getBoxCenter } from '../../src/services/face/faceGeometry';
import { analyzeFrame, type FrameAnalysis } from '../../src/services/face/faceProbe';
import { decodeFaceVector, encodeFaceVector } from '../../src/services/face/faceVector';

const PHOTO_FILE_PATTERN = /^[^.].*\.(jpe?g|png)$/i;
const PROGRESS_INTERVAL = 100;

export interface PhotoAnalysis extends FrameAnalysis {
  face: MeshFace;
}

export interface Person<Photo> {
  name: string;
  photos: Photo[];
}

interface AnalyzedPhoto {
  filePath: string;
  /** Null when no face was detected. */
  analysis: PhotoAnalysis | null;
}

/** Lists the JPEG and PNG files of each subdirectory, with numbers in names in numeric order. */
export function listPeople(directory: string): Person<string>[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  return readdirSync(directory)
    .filter(name => statSync(path.join(directory, name)).isDirectory())
    .map(name => ({
      name,
      photos: readdirSync(path.join(directory, name))
        .filter(fileName => PHOTO_FILE_PATTERN.test(fileName))
        .sort(compare)
        .map(fileName => path.join(directory, name, fileName)),
    }))
    .filter(person => person.photos.length > 0);
}

/** In a photo of several people, the label belongs to the one in the centre. */
export async function detectCentralFace(image: PixelImage): Promise<MeshFace | undefined> {
  function measureOffset(face: MeshFace): number {
    return computeDistance(getBoxCenter(face.box), { x: image.width / 2, y: image.height / 2 });
  }

  const faces = await nodeFaceDetector.detectFaces(image);
  return faces.sort((first, second) => measureOffset(first) - measureOffset(second))[0];
}

async function analyzePhoto(filePath: string): Promise<PhotoAnalysis | null> {
  const image = await readPhoto(filePath).catch((error: Error) => {
    throw new Error(`Cannot decode ${filePath}: ${error.message}`);
  });
  const face = await detectCentralFace(image);
  return face ? { face, ...(await analyzeFrame(nodeFaceEngine, { image, face })) } : null;
}

async function analyzeWithCache(
  filePath: string,
  cacheDirectory: string,
): Promise<PhotoAnalysis | null> {
  const checksum = createHash('sha256').update(readFileSync(filePath)).digest('hex');
  const cachePath = path.join(cacheDirectory, `${checksum}.json`);
  if (existsSync(cachePath)) {
    const entry = JSON.parse(readFileSync(cachePath, 'utf8'));
    return entry && { ...entry, vector: decodeFaceVector(entry.vector) };
  }
  const analysis = await analyzePhoto(filePath);
  const entry = analysis && { ...analysis, vector: encodeFaceVector(analysis.vector) };
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(cachePath, JSON.stringify(entry));
  return analysis;
}

export function reportProgress(completedCount: number, totalCount: number): void {
  if (completedCount % PROGRESS_INTERVAL === 0 || completedCount === totalCount) {
    console.error(`Analysed ${completedCount} of ${totalCount} photos`);
  }
}

export async function analyzePeople(
  people: Person<string>[],
  cacheDirectory?: string,
): Promise<Person<AnalyzedPhoto>[]> {
  const totalCount = people.flatMap(person => person.photos).length;
  const analyzedPeople: Person<AnalyzedPhoto>[] = [];
  let completedCount = 0;
  for (const { name, photos: filePaths } of people) {
    const photos: AnalyzedPhoto[] = [];
    for (const filePath of filePaths) {
      const analysis = cacheDirectory
        ? await analyzeWithCache(filePath, cacheDirectory)
        : await analyzePhoto(filePath);
      photos.push({ filePath, analysis });
      reportProgress(++completedCount, totalCount);
    }
    analyzedPeople.push({ name, photos });
  }
  return analyzedPeople;
}
