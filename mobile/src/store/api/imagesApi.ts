import type { ImageSource } from '@rafters/contracts/images';
import type { AppThunk } from '../types';
import { api, type LeagueArguments } from './api';

const imagesApi = api.injectEndpoints({
  endpoints: build => ({
    createImage: build.mutation<ImageSource, LeagueArguments & { body: FormData }>({
      query: ({ leagueId, body }) => ({ url: `/leagues/${leagueId}/images`, method: 'POST', body }),
    }),
  }),
});

/** Uploads a picked image, if there is one, and resolves with the `imageUrl` to send. Rejects with an `ApiFailure`. */
export function uploadImage({
  leagueId,
  image,
}: LeagueArguments & { image: ImageSource | null }): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { services }) => {
    if (!image) return undefined;
    const body = await services.imagePicker.createUploadBody(image);
    const upload = await dispatch(
      imagesApi.endpoints.createImage.initiate({ leagueId, body }, { track: false }),
    ).unwrap();
    return upload.url;
  };
}
