import Mapbox from '@rnmapbox/maps';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeMapView} from '../../../dev/fakes/MapView';
import {createMapView} from './MapView';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  StyleURL: {Light: 'light', Dark: 'dark'},
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
}));

const PINS = [
  {id: 'shop-1', lat: 12, lng: 77, label: '1', title: 'Lakshmi Stores'},
  {id: 'shop-2', lat: 13, lng: 78, label: '2', title: 'Green Basket'},
  {id: 'shop-3', lat: null, lng: null, label: '3', title: 'City Supermarket'},
];

const createAdapter = (isAvailable = true) =>
  createMapView(isAvailable ? 'pk.token' : undefined);
const createFake = (isAvailable = true) => {
  const MapView = createFakeMapView();
  MapView.setAvailable(isAvailable);
  return MapView;
};
const getProps = type => screen.UNSAFE_getByType(type).props;

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['Mapbox adapter', createAdapter],
  ['fake', createFake],
])('%s', (_name, createComponent) => {
  test('reports the id of a pressed pin', () => {
    const MapView = createComponent();
    const onPinPress = jest.fn();
    render(<MapView pins={PINS} onPinPress={onPinPress} />);

    fireEvent.press(screen.getByRole('button', {name: 'Green Basket'}));

    expect(onPinPress).toHaveBeenCalledWith('shop-2');
  });

  test('omits a pin without coordinates', () => {
    const MapView = createComponent();

    render(<MapView pins={PINS} />);

    expect(screen.queryByLabelText('City Supermarket')).toBeNull();
  });

  test('renders nothing when unavailable', () => {
    const MapView = createComponent(false);

    render(<MapView pins={PINS} />);

    expect(MapView.isAvailable()).toBe(false);
    expect(screen.toJSON()).toBeNull();
  });
});

test('switches telemetry off', async () => {
  createAdapter();
  await Mapbox.setAccessToken.mock.results[0].value;

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('does not start Mapbox without a token', () => {
  createAdapter(false);

  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('fits the camera to the pins', () => {
  const MapView = createAdapter();

  render(<MapView pins={PINS} />);

  expect(getProps('Camera').bounds).toEqual({ne: [78, 13], sw: [77, 12]});
});

test('shows the streets around center instead of the pins', () => {
  const MapView = createAdapter();

  render(<MapView pins={PINS} center={{lat: 10, lng: 20}} />);

  expect(getProps('Camera').bounds).toEqual({
    ne: [20.002, 10.002],
    sw: [19.998, 9.998],
  });
});

test('keeps the camera bounds when equal pins are passed again', () => {
  const MapView = createAdapter();
  render(<MapView pins={PINS} />);
  const {bounds} = getProps('Camera');

  screen.rerender(<MapView pins={[...PINS]} />);

  expect(getProps('Camera').bounds).toBe(bounds);
});

test('draws the line with the longitude first', () => {
  const MapView = createAdapter();

  render(<MapView line={PINS} />);

  expect(getProps('ShapeSource').shape.coordinates).toEqual([
    [77, 12],
    [78, 13],
  ]);
});

test('returns the coordinate of a press on the map', () => {
  const MapView = createAdapter();
  const onPress = jest.fn();
  render(<MapView onPress={onPress} />);

  getProps('MapView').onPress({geometry: {coordinates: [77.59, 12.97]}});

  expect(onPress).toHaveBeenCalledWith({lat: 12.97, lng: 77.59});
});
