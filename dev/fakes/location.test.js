import {createFakeLinks} from './links';
import {createFakeLocationService} from './location';

const createLocation = () => createFakeLocationService(createFakeLinks());

test.each([
  ['setPermission', 'denied'],
  ['setPermission', 'approximate'],
  ['setSignal', 'disabled'],
  ['setSignal', 'timeout'],
])('%s(%s) rejects a fix with that code', async (control, code) => {
  const location = createLocation();

  location[control](code);

  await expect(location.getCurrentPosition()).rejects.toMatchObject({code});
});

test('an undetermined permission is denied until it is requested', async () => {
  const location = createLocation();
  location.setPermission('undetermined');

  expect(await location.checkPermission()).toBe('denied');
  expect(await location.requestPermission()).toBe('granted');
});

test('reports a position each minute until tracking stops', async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T06:00:00Z')});
  const location = createLocation();
  const times = [];

  await location.startTracking({onPosition: ({at}) => times.push(at)});
  await jest.advanceTimersByTimeAsync(60_000);
  await location.stopTracking();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(times).toEqual([
    '2027-01-10T06:00:00.000Z',
    '2027-01-10T06:01:00.000Z',
  ]);
});
