import { useEffect, useState } from 'react';

export const DISMISSAL_DELAY_MS = 120;

let mountedSheetCount = 0;

/**
 * iOS drops a modal that is presented while another is being dismissed. A sheet that mounts
 * beside another may be replacing it, so it waits for that dismissal to complete.
 */
export function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(() => mountedSheetCount === 0);

  useEffect(() => {
    mountedSheetCount += 1;
    return () => {
      mountedSheetCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (isPresentable) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPresentable(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPresentable]);

  return isPresentable;
}
