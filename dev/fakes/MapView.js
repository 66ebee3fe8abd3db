import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {
  MAP_PADDING,
  calculateBounds,
  hasCoordinates,
} from '../../src/services/device/map-bounds';
import {MapPin, PIN_SIZE} from '../../src/services/device/MapPin';
import {useColors, useIsDark} from '../../src/theme';
import {createFakeState} from './fake-state';
import {StreetBackdrop} from './StreetBackdrop';

const WORLD_BOUNDS = {south: -60, north: 60, west: -180, east: 180};
// Used until the first layout event, which Jest never sends.
const INITIAL_SIZE = {width: 358, height: 180};

/** An equirectangular projection that fits `bounds` into the view. */
const createProjection = ({south, north, west, east}, {width, height}) => {
  const centerLat = (south + north) / 2;
  const centerLng = (west + east) / 2;
  const lngRatio = Math.cos((centerLat * Math.PI) / 180);
  const latScale = Math.min(
    (height - 2 * MAP_PADDING) / (north - south),
    (width - 2 * MAP_PADDING) / ((east - west) * lngRatio),
  );
  const lngScale = latScale * lngRatio;
  return {
    projectPoint: ({lat, lng}) => [
      width / 2 + (lng - centerLng) * lngScale,
      height / 2 - (lat - centerLat) * latScale,
    ],
    unprojectPoint: (x, y) => ({
      lat: centerLat - (y - height / 2) / latScale,
      lng: centerLng + (x - width / 2) / lngScale,
    }),
  };
};

const SvgMap = ({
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
  const [size, setSize] = useState(INITIAL_SIZE);
  const locatedPins = pins.filter(hasCoordinates);
  const linePoints = line.filter(hasCoordinates);
  const {projectPoint, unprojectPoint} = createProjection(
    calculateBounds([...locatedPins, ...linePoints], center) ?? WORLD_BOUNDS,
    size,
  );

  const handleLayout = ({nativeEvent: {layout}}) => {
    // A hidden screen of the preview has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  };
  // A browser click has offsets; a press in Jest lands in the centre.
  const handlePress = event =>
    onPress(
      unprojectPoint(
        event?.nativeEvent.offsetX ?? size.width / 2,
        event?.nativeEvent.offsetY ?? size.height / 2,
      ),
    );

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.container, style]}>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <StreetBackdrop {...size} isDark={isDark} />
        <Polyline
          points={linePoints.map(projectPoint).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Pressable
        testID="map"
        accessible={false}
        tabIndex={-1}
        disabled={!onPress}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
      {locatedPins.map(pin => {
        const [left, top] = projectPoint(pin);
        return (
          <View key={pin.id} style={[styles.marker, {left, top}]}>
            <MapPin pin={pin} onPress={onPinPress} />
          </View>
        );
      })}
    </View>
  );
};

export const createFakeMapView = persistence => {
  const [state, setState] = createFakeState(
    'map',
    {isAvailable: true},
    persistence,
  );
  const MapView = observer(props =>
    state.isAvailable ? <SvgMap {...props} /> : null,
  );
  MapView.setAvailable = isAvailable => setState({isAvailable});
  MapView.isAvailable = () => state.isAvailable;
  return MapView;
};

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  marker: {position: 'absolute', margin: -PIN_SIZE / 2},
});
