import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {createSharing} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {fileName: 'sales.csv', content: 'चाय,12', mimeType: 'text/csv'};

beforeEach(() => Share.open.mockReset());

test('shares text', async () => {
  await createSharing().shareText({title: 'SF-001284', text: '5 × Tea'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    title: 'SF-001284',
    message: '5 × Tea',
  });
});

test('shares a UTF-8 file from the cache directory', async () => {
  await createSharing().shareFile(FILE);

  expect(writeFile.mock.lastCall).toEqual([
    '/cache/sales.csv',
    'चाय,12',
    'utf8',
  ]);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/sales.csv',
    type: 'text/csv',
  });
});

test('makes the file name safe for a path and a URL', async () => {
  await createSharing().shareFile({...FILE, fileName: 'Route 1/2 #3.csv'});

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/Route%201-2%20-3.csv',
  );
});

test.each(['shareText', 'shareFile'])(
  '%s resolves when the sheet is dismissed',
  async method => {
    Share.open.mockImplementation(async ({failOnCancel = true}) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });

    expect(await createSharing()[method](FILE)).toBeUndefined();
  },
);
