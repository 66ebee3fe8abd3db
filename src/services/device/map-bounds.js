// About 450 m, so that a single pin is shown with the streets around it.
const MIN_SPAN_DEGREES = 0.004;

export const MAP_PADDING = 28;

export const hasCoordinates = ({lat, lng}) =>
  Number.isFinite(lat) && Number.isFinite(lng);

const calculateRange = values => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
};

/** The area to show: around `center` if given, else all of `points`. Null with neither. */
export const calculateBounds = (points, center) => {
  const visiblePoints = center ? [center] : points;
  if (visiblePoints.length === 0) {
    return null;
  }
  const [south, north] = calculateRange(visiblePoints.map(({lat}) => lat));
  const [west, east] = calculateRange(visiblePoints.map(({lng}) => lng));
  return {south, north, west, east};
};
