import fc from 'fast-check';

import { createScriptedFace } from '../../../dev/standIns/camera/scriptedFaces';
import type { FaceLandmarks, Point } from '../../device/camera';
import { ALIGNED_LANDMARKS, createAlignmentGrid } from './faceCrops';
import { measureYaw } from './faceGeometry';

const angles = fc.integer({ min: -60, max: 60 }).map(degrees => (degrees * Math.PI) / 180);

function mapLandmarks(landmarks: FaceLandmarks, mapPoint: (point: Point) => Point) {
  const entries = Object.entries(landmarks).map(([name, point]) => [name, mapPoint(point)]);
  return Object.fromEntries(entries);
}

function rotatePoint({ x, y }: Point, radians: number) {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

test('tilting a flat face about any axis does not change its yaw', () => {
  const { landmarks } = createScriptedFace({ yaw: 0.1 });

  fc.assert(
    fc.property(angles, angles, angles, (axis, tilt, roll) => {
      const tilted = mapLandmarks(landmarks, point => {
        const { x, y } = rotatePoint(point, axis);
        return rotatePoint({ x: x * Math.cos(tilt), y }, roll);
      });

      expect(measureYaw(tilted)).toBeCloseTo(0.1, 6);
    }),
    { seed: 1 },
  );
});

test('alignment recovers any rotation, scale and position of the face', () => {
  fc.assert(
    fc.property(angles, fc.integer({ min: 1, max: 6 }), fc.nat(500), (roll, scale, offset) => {
      const landmarks = mapLandmarks(ALIGNED_LANDMARKS, point => {
        const { x, y } = rotatePoint(point, roll);
        return { x: x * scale + offset, y: y * scale - offset };
      });

      expect(createAlignmentGrid(landmarks)).toMatchObject({
        origin: { x: expect.closeTo(offset), y: expect.closeTo(-offset) },
        columnStep: {
          x: expect.closeTo(scale * Math.cos(roll)),
          y: expect.closeTo(scale * Math.sin(roll)),
        },
      });
    }),
    { seed: 1 },
  );
});
