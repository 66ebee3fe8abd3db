import {Linking, Platform} from 'react-native';

const reportSuccess = promise =>
  promise.then(
    () => true,
    () => false,
  );

const buildMapsUrl = ({lat, lng, label}) => {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URI.
  const name = encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.select({
    android: `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`,
  });
};

/** Each method resolves with false when the phone has no app for the link. */
export const createLinks = () => ({
  callPhone: phone =>
    reportSuccess(Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)),

  openMaps: destination =>
    reportSuccess(Linking.openURL(buildMapsUrl(destination))),

  openSettings: () => reportSuccess(Linking.openSettings()),
});
