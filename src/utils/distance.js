import i18next from 'i18next';
import {sumBy} from './collections';
import {formatNumber} from './format-number';

const EARTH_RADIUS_M = 6_371_000;

const toRadians = degrees => (degrees * Math.PI) / 180;

export const hasPin = ({lat}) => typeof lat === 'number';

/** The haversine distance between two `{lat, lng}`, in whole metres, as the server computes it. */
export const calculateDistanceM = (start, end) => {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return Math.round(
    2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))),
  );
};

export const calculatePathLengthM = points =>
  sumBy(
    points.slice(1).map((point, index) => [points[index], point]),
    ([start, end]) => calculateDistanceM(start, end),
  );

export const formatDistance = distanceM =>
  distanceM < 1000
    ? i18next.t('distance.metres', {value: formatNumber(distanceM)})
    : i18next.t('distance.kilometres', {
        value: formatNumber(distanceM / 1000, 1),
      });
