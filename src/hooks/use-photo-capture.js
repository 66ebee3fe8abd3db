import {useEffect, useState} from 'react';
import {isPhotoQueued} from '../models/photo/photo-queue-item';
import {useAccount, useServices} from './use-stores';

/**
 * `capturePhoto` and `pickPhoto` resolve to a path, or to null after a cancellation or a failure,
 * which sets `errorCode`. On unmount, the photos that were not queued are deleted.
 */
export const usePhotoCapture = () => {
  const {photos} = useServices();
  const {syncQueue} = useAccount();
  const [errorCode, setErrorCode] = useState(null);
  const [paths] = useState(() => new Set());

  useEffect(
    () => () =>
      [...paths]
        .filter(path => !isPhotoQueued(syncQueue, path))
        // A file that remains only takes up space.
        .forEach(path => photos.remove(path).catch(() => {})),
    [paths, photos, syncQueue],
  );

  const requestPhoto = async getPath => {
    setErrorCode(null);
    try {
      const path = await getPath();
      if (path) {
        paths.add(path);
      }
      return path;
    } catch (error) {
      setErrorCode(error.code ?? 'unavailable');
      return null;
    }
  };

  return {
    capturePhoto: () => requestPhoto(() => photos.capture()),
    pickPhoto: () => requestPhoto(() => photos.pick()),
    errorCode,
  };
};
