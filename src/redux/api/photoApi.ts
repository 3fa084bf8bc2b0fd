import { fromByteArray } from 'base64-js';

import { baseApi } from './baseApi';

/** A data URI keeps the photo out of the image view's unencrypted disk cache. */
export const { useGetPhotoUriQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPhotoUri: builder.query<string, string>({
      query: photoKey => ({
        url: `/photos/${encodeURIComponent(photoKey)}`,
        responseType: 'arraybuffer',
      }),
      transformResponse: (content: ArrayBuffer) =>
        `data:image/jpeg;base64,${fromByteArray(new Uint8Array(content))}`,
    }),
  }),
});
