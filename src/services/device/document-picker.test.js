import {getDocumentAsync} from 'expo-document-picker';
import {createFakeDocumentPicker} from '../../../dev/fakes/document-picker';
import {createDocumentPicker} from './document-picker';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const OPTIONS = {mimeTypes: ['text/csv']};
const ASSET = {uri: 'file:///cache/1.csv', name: 'shops.csv', size: 4};

const pickAsset = asset => {
  getDocumentAsync.mockResolvedValue({canceled: false, assets: [asset]});
  return createDocumentPicker().pick(OPTIONS);
};

test('returns the name, size and form part of the file', async () => {
  expect(await pickAsset({...ASSET, mimeType: 'text/csv'})).toEqual({
    name: 'shops.csv',
    size: 4,
    formPart: {uri: 'file:///cache/1.csv', name: 'shops.csv', type: 'text/csv'},
  });
});

test('returns a file of unknown type a content type', async () => {
  const {formPart} = await pickAsset(ASSET);

  expect(formPart.type).toBe('application/octet-stream');
});

test('resolves with null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await createDocumentPicker().pick(OPTIONS)).toBeNull();
});

test('the fake returns its next file once', async () => {
  const picker = createFakeDocumentPicker();
  picker.setNextFile({name: 'shops.csv', content: 'name'});

  expect(await picker.pick(OPTIONS)).toMatchObject({
    name: 'shops.csv',
    size: 4,
  });
  expect(await picker.pick(OPTIONS)).toBeNull();
});
