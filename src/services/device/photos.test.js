import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {createFakePhotos} from '../../../dev/fakes/photos';
import {describePlatform} from '../../../test/platform';
import {createPhotos} from './photos';

const mockFiles = new Set();
const mockImage = {
  saveAsync: async () => ({uri: 'file:///cache/resized.jpg'}),
  release() {},
};
const mockContext = {
  renderAsync: jest.fn(async () => mockImage),
  resize: jest.fn(),
  release() {},
};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async path => mockFiles.has(path),
  mkdir: async () => {},
  moveFile: async (_source, destination) => mockFiles.add(destination),
  async unlink(path) {
    if (!mockFiles.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  },
}));
jest.mock('expo-crypto', () => ({randomUUID: () => 'id-1'}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: () => mockContext},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PICKER_RESPONSES = {
  photo: {assets: [{uri: 'file:///cache/original.jpg'}]},
  cancelled: {didCancel: true},
  denied: {errorCode: 'permission'},
  unavailable: {errorCode: 'camera_unavailable'},
};

const createAdapter = (result = 'photo') => {
  launchCamera.mockResolvedValue(PICKER_RESPONSES[result]);
  launchImageLibrary.mockResolvedValue(PICKER_RESPONSES[result]);
  return createPhotos();
};
const createFake = (result = 'photo') => {
  const photos = createFakePhotos();
  photos.setResult(result);
  return photos;
};

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  Object.assign(mockImage, {width: 4000, height: 3000});
});

describe.each([
  ['image picker adapter', createAdapter],
  ['fake', createFake],
])('%s', (_name, createService) => {
  test.each(['capture', 'pick'])('%s returns a relative path', async method => {
    expect(await createService()[method]()).toMatch(/^photos\/[\w-]+\.jpg$/);
  });

  test('resolves with null when cancelled', async () => {
    expect(await createService('cancelled').capture()).toBeNull();
  });

  test.each(['denied', 'unavailable'])('rejects with %s', async code => {
    await expect(createService(code).capture()).rejects.toMatchObject({code});
  });

  test('returns a JPEG form part', async () => {
    const photos = createService();

    const {name, type} = await photos.getFormPart(await photos.capture());

    expect([name, type]).toEqual(['photo.jpg', 'image/jpeg']);
  });

  test('has no form part for a removed photo', async () => {
    const photos = createService();
    const path = await photos.capture();

    await photos.remove(path);

    await expect(photos.getFormPart(path)).rejects.toMatchObject({
      code: 'missing',
    });
  });

  test('removes a missing photo without an error', async () => {
    expect(await createService().remove('photos/other.jpg')).toBeUndefined();
  });
});

test('stores the photo in the documents directory', async () => {
  await createAdapter().capture();

  expect([...mockFiles]).toEqual(['/documents/photos/id-1.jpg']);
});

test("deletes the picker's full-size copy", async () => {
  mockFiles.add('file:///cache/original.jpg');

  await createAdapter().capture();

  expect(mockFiles).not.toContain('file:///cache/original.jpg');
});

test('rejects with unavailable when the image cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(
    new Error('Loading bitmap failed'),
  );

  await expect(createAdapter().pick()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('resolves a path against the current documents directory', () => {
  expect(createAdapter().getUri('photos/id-1.jpg')).toBe(
    'file:///documents/photos/id-1.jpg',
  );
});

test.each([
  [4000, 3000, {width: 1280}],
  [3000, 4000, {height: 1280}],
  [800, 600, {width: 800}],
])('resizes %i×%i to %j', async (width, height, expectedSize) => {
  Object.assign(mockImage, {width, height});

  await createAdapter().pick();

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

describePlatform('ios', () => {
  test('rejects with denied when camera access is blocked', async () => {
    request.mockResolvedValueOnce('blocked');

    await expect(createAdapter().capture()).rejects.toMatchObject({
      code: 'denied',
    });
  });
});

describePlatform('android', () => {
  test('asks for no camera permission', async () => {
    await createAdapter().capture();

    expect(request).not.toHaveBeenCalled();
  });
});
