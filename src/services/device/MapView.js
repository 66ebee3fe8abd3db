import Mapbox from '@rnmapbox/maps';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, useIsDark} from '../../theme';
import {MAP_PADDING, calculateBounds, hasCoordinates} from './map-bounds';
import {MapPin} from './MapPin';

const CAMERA_PADDING = {
  paddingTop: MAP_PADDING,
  paddingBottom: MAP_PADDING,
  paddingLeft: MAP_PADDING,
  paddingRight: MAP_PADDING,
};
const LINE_STYLE = {lineWidth: 3, lineCap: 'round', lineJoin: 'round'};

const getCoordinates = ({lat, lng}) => [lng, lat];

const BoundsCamera = ({south, north, west, east}) => {
  // A new `bounds` object moves the camera, which would undo the user's pan on each render.
  const bounds = useMemo(
    () => ({ne: [east, north], sw: [west, south]}),
    [south, north, west, east],
  );
  return (
    <Mapbox.Camera
      defaultSettings={{bounds, padding: CAMERA_PADDING}}
      bounds={bounds}
      padding={CAMERA_PADDING}
      animationDuration={0}
    />
  );
};

const RouteLine = ({points, color}) => (
  <Mapbox.ShapeSource
    id="route"
    shape={{type: 'LineString', coordinates: points.map(getCoordinates)}}>
    <Mapbox.LineLayer
      id="route-line"
      style={{...LINE_STYLE, lineColor: color}}
    />
  </Mapbox.ShapeSource>
);

/**
 * Fits `pins` ({id, lat, lng, label, color, title}) and `line` ({lat, lng}[]), or shows the
 * streets around `center`. `onPinPress` receives a pin's id, and `onPress` a {lat, lng}.
 */
const MapboxView = ({
  pins = [],
  line = [],
  center,
  onPinPress,
  onPress,
  style,
  accessibilityLabel,
}) => {
  const isDark = useIsDark();
  const colors = useColors();
  const locatedPins = pins.filter(hasCoordinates);
  const linePoints = line.filter(hasCoordinates);
  const bounds = calculateBounds([...locatedPins, ...linePoints], center);

  const handlePress = ({geometry}) => {
    const [lng, lat] = geometry.coordinates;
    onPress?.({lat, lng});
  };

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      style={[styles.container, style]}>
      <Mapbox.MapView
        style={styles.map}
        styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        // Keeps a pan from scrolling the screen on Android.
        requestDisallowInterceptTouchEvent
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        onPress={handlePress}>
        {bounds && <BoundsCamera {...bounds} />}
        {linePoints.length > 1 && (
          <RouteLine points={linePoints} color={colors.primary} />
        )}
        {locatedPins.map(pin => (
          <Mapbox.MarkerView
            key={pin.id}
            coordinate={getCoordinates(pin)}
            allowOverlap>
            <MapPin pin={pin} onPress={onPinPress} />
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    </View>
  );
};

/** Without `accessToken`, the component renders nothing and its `isAvailable()` is false. */
export const createMapView = accessToken => {
  if (accessToken) {
    Mapbox.setAccessToken(accessToken).then(() =>
      Mapbox.setTelemetryEnabled(false),
    );
  }
  const MapView = props => (accessToken ? <MapboxView {...props} /> : null);
  MapView.isAvailable = () => Boolean(accessToken);
  return MapView;
};

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  map: {flex: 1},
});
