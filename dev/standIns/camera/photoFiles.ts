import path from 'node:path';

import sharp from 'sharp';

import type { PixelImage } from '../../../src/device/camera';
import { createFaceEngine, type FaceImage } from '../../../src/services/face/faceEngine';
import { findLargestFace } from '../../../src/services/face/faceGeometry';
import { encodeFaceVector } from '../../../src/services/face/faceVector';
import { nodeFaceDetector, nodeModelLoader } from '../models/nodeModels';
import { renderPortrait } from './portraitRendering';
import { turnHead } from './turnedHead';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/faces');
const MAX_PHOTO_SIZE = 1024;
const ENROLMENT_HEAD_TURNS = [0, 1, -1];

export const SAMPLE_PORTRAIT_PATHS = {
  eileenCollins: path.join(FIXTURE_DIRECTORY, 'eileen_collins.jpg'),
  graceHopper: path.join(FIXTURE_DIRECTORY, 'grace_hopper.jpg'),
};

export const nodeFaceEngine = createFaceEngine(nodeModelLoader);

/** Decodes a JPEG or PNG to upright pixels, reduced to at most the size of a camera frame. */
export async function readPhoto(source: string | Buffer): Promise<PixelImage> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .resize(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixelFormat: 'RGB', pixels: data };
}

/** Returns the largest face of `image`, and throws when it has none. */
export async function detectPortrait(image: PixelImage): Promise<FaceImage> {
  const face = findLargestFace(await nodeFaceDetector.detectFaces(image));
  if (!face) {
    throw new Error(`No face was detected in the ${image.width}x${image.height} image`);
  }
  return { image, face };
}

/** The frame that the preview's camera delivers for a photo. */
export async function readPortraitFrame(photoPath: string): Promise<FaceImage> {
  const photo = await detectPortrait(await readPhoto(photoPath));
  return detectPortrait(renderPortrait(photo, 'centered'));
}

/** Three base64 templates in three poses, from one photo or from up to three. */
export async function createPhotoTemplates(...photoPaths: string[]): Promise<string[]> {
  const templates: string[] = [];
  for (const [index, headTurn] of ENROLMENT_HEAD_TURNS.entries()) {
    const frame = await readPortraitFrame(photoPaths[index % photoPaths.length]);
    templates.push(encodeFaceVector(await nodeFaceEngine.embedFace(turnHead(frame, headTurn))));
  }
  return templates;
}
