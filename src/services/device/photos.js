import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {DeviceError} from './device-error';

const PHOTO_DIRECTORY = 'photos';
const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS = {mediaType: 'photo', presentationStyle: 'fullScreen'};

// Callers store the relative path, because an iOS update moves the documents directory.
const getAbsolutePath = path => `${DocumentDirectoryPath}/${path}`;
const getUri = path => `file://${getAbsolutePath(path)}`;

const resizeImage = async uri => {
  const context = ImageManipulator.manipulate(uri);
  // The size of the decoded image, unlike the picker's, accounts for EXIF rotation.
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  context.resize({[longSide]: Math.min(original[longSide], MAX_SIDE_PX)});
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Frees the native bitmaps now instead of at the next garbage collection.
  [original, resized, context].forEach(object => object.release());
  return file.uri;
};

/** Stores a resized copy outside the cache directory, which the system may purge. */
const storeImage = async uri => {
  const path = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
  await mkdir(getAbsolutePath(PHOTO_DIRECTORY));
  await moveFile(await resizeImage(uri), getAbsolutePath(path));
  // `uri` is the picker's own full-size copy. If it remains, it only takes up space.
  await unlink(uri).catch(() => {});
  return path;
};

const handlePickerResponse = async ({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}) => {
  if (errorCode) {
    throw new DeviceError(
      errorCode === 'permission' ? 'denied' : 'unavailable',
      errorMessage ?? `The image picker failed with ${errorCode}`,
    );
  }
  if (didCancel) {
    return null;
  }
  try {
    return await storeImage(assets[0].uri);
  } catch (error) {
    throw new DeviceError('unavailable', error.message);
  }
};

/**
 * `capture` and `pick` resolve with the photo's relative path, or null when cancelled. They
 * reject with a DeviceError whose code is `denied` or `unavailable`.
 */
export const createPhotos = () => ({
  async capture() {
    // Without permission the iOS picker shows a black viewfinder and reports no error.
    // Android delegates to the camera app, which needs none.
    if (Platform.OS === 'ios') {
      const status = await request(PERMISSIONS.IOS.CAMERA);
      if (status !== RESULTS.GRANTED) {
        throw new DeviceError(
          status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
          `Camera permission is ${status}`,
        );
      }
    }
    return handlePickerResponse(await launchCamera(PICKER_OPTIONS));
  },

  pick: async () =>
    handlePickerResponse(await launchImageLibrary(PICKER_OPTIONS)),

  getUri,

  /** The value for `FormData.append`. An upload of a missing file would fail as a network error. */
  async getFormPart(path) {
    if (!(await exists(getAbsolutePath(path)))) {
      throw new DeviceError('missing', `No photo at path ${path}`);
    }
    return {uri: getUri(path), name: 'photo.jpg', type: 'image/jpeg'};
  },

  async remove(path) {
    if (await exists(getAbsolutePath(path))) {
      await unlink(getAbsolutePath(path));
    }
  },
});
