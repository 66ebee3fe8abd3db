import {MULTIPART_CONFIG} from './request-configs';

const UPLOAD_CONFIG = {
  ...MULTIPART_CONFIG,
  timeout: 30_000,
};

/**
 * @param {import('./schema').PhotoCreate} fields
 * @returns {Promise<import('./schema').PhotoRead>}
 */
export const uploadPhoto = (api, fields) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return api.post('/photos', form, UPLOAD_CONFIG);
};

/** @param {string} photoUrl A record's `photoUrl`, which ends in the photo's id. */
export const deletePhoto = (api, photoUrl) => {
  const photoId = photoUrl.split('/').at(-1);
  return api.delete(`/photos/${photoId}`);
};
