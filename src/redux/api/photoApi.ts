import { encodeJpegUri } from '../../services/api/jpegUri';
import { baseApi } from './baseApi';

/** A data URI keeps the photo out of the image view's unencrypted disk cache. */
export const { useGetPhotoUriQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    getPhotoUri: builder.query<string, string>({
      query: photoKey => ({
        url: `/photos/${encodeURIComponent(photoKey)}`,
        responseType: 'arraybuffer',
      }),
      transformResponse: (content: ArrayBuffer) => encodeJpegUri(new Uint8Array(content)),
    }),
  }),
});
