import { useEffect } from 'react';

import { useServices } from '../useServices';

/** While `isKiosk`, keeps the display awake and full screen, with the face models loaded. */
export function useKioskMode(isKiosk: boolean): void {
  const { device, faceEngine } = useServices();
  useEffect(() => {
    if (!isKiosk) {
      return undefined;
    }
    device.display.setKioskMode(true);
    // A failed load is repeated, and reported, by the first screen that needs the model.
    void Promise.allSettled([faceEngine.warmUpModels()]);
    return () => device.display.setKioskMode(false);
  }, [device, faceEngine, isKiosk]);
}
