import {DeviceError} from '../../src/services/device/device-error';
import {createFakeState} from './fake-state';
import {drawShelfImage} from './shelf-image';

const decodeDataUri = uri =>
  Uint8Array.from(atob(uri.split(',')[1]), byte => byte.charCodeAt(0));

/** Persists only the paths, and draws each image again from its path. */
export const createFakePhotos = persistence => {
  const [state, setState] = createFakeState(
    'photos',
    {result: 'photo', byteCount: 0, paths: []},
    persistence,
  );
  const uris = new Map();

  const getUri = path => {
    if (!uris.has(path)) {
      uris.set(path, drawShelfImage(path));
    }
    return uris.get(path);
  };

  const createPhoto = async () => {
    if (state.result === 'cancelled') {
      return null;
    }
    if (state.result !== 'photo') {
      throw new DeviceError(state.result, `The camera is ${state.result}`);
    }
    const path = `photos/${globalThis.crypto.randomUUID()}.jpg`;
    setState({paths: [...state.paths, path]});
    return path;
  };

  return {
    state,
    setResult: result => setState({result}),
    setByteCount: byteCount => setState({byteCount}),

    capture: createPhoto,
    pick: createPhoto,
    getUri,
    async getFormPart(path) {
      if (!state.paths.includes(path)) {
        throw new DeviceError('missing', `No photo at path ${path}`);
      }
      const bytes = decodeDataUri(getUri(path));
      // JPEG decoders ignore the bytes after the image.
      const padding = new Uint8Array(
        Math.max(0, state.byteCount - bytes.length),
      );
      return new File([bytes, padding], 'photo.jpg', {type: 'image/jpeg'});
    },
    async remove(path) {
      setState({paths: state.paths.filter(storedPath => storedPath !== path)});
    },
  };
};
