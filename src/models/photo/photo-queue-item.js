import {uploadPhoto} from '../../services/api/photos';

/**
 * Builds the item that uploads the photo at `path`. A record that is itself queued is named by
 * `subjectClientId`, and one that the server holds by `subjectId`. `name` is for Sync status.
 */
export const buildPhotoItem = (services, {path, name, ...subject}) => ({
  type: 'photo',
  clientId: services.generateId(),
  payload: {path, ...subject},
  summary: {name},
  dependsOn: subject.subjectClientId ? [subject.subjectClientId] : [],
});

export const isPhotoQueued = (syncQueue, path) =>
  syncQueue.items.some(
    item => item.type === 'photo' && item.payload.path === path,
  );

/** @type {import('../sync/item-types').ItemType} */
export const PHOTO_ITEM_TYPE = {
  isBackground: true,
  topics: ['catalog', 'order', 'visit'],
  async send(api, {clientId, payload: {path, ...subject}}, services) {
    const file = await services.photos.getFormPart(path);
    return uploadPhoto(api, {clientId, ...subject, file});
  },
  cleanUp: (item, services) => services.photos.remove(item.payload.path),
};
