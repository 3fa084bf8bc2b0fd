import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useGetPhotoUriQuery } from '../redux/api/photoApi';

const RETRY_DELAY_MS = 3_000;

/** Undefined without a `photoKey`, and until the photo has loaded. */
export function usePhotoUri(photoKey: string | null | undefined): string | undefined {
  const { currentData, isError, refetch } = useGetPhotoUriQuery(photoKey ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });

  // A terminal uploads a photo after its punch or visit, so a missing photo can still arrive.
  useEffect(() => {
    const timer = isError ? setInterval(refetch, RETRY_DELAY_MS) : undefined;
    return () => clearInterval(timer);
  }, [isError, refetch]);

  return currentData;
}
