import {Linking, Platform} from 'react-native';
import {createLinks} from './links';

beforeEach(() => Linking.openURL.mockResolvedValue(true));

test('dials a phone number without its formatting', async () => {
  await createLinks().callPhone('+91 98765-43210');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

test("opens the platform's maps app with an encoded label", async () => {
  await createLinks().openMaps({lat: 12.97, lng: 77.59, label: 'A&B (East)'});

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'geo:12.97,77.59?q=12.97,77.59(A%26B%20%28East%29)',
      ios: 'https://maps.apple.com/?ll=12.97,77.59&q=A%26B%20%28East%29',
    }),
  );
});

test('resolves with false when no app handles the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await createLinks().callPhone('+919876543210')).toBe(false);
});

test("resolves with true after opening the app's settings", async () => {
  Linking.openSettings.mockResolvedValue(undefined);

  expect(await createLinks().openSettings()).toBe(true);
});
