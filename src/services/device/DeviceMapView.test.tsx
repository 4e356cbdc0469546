import { openTab, press } from '@test/actions';
import { advanceTime, launchApp, services } from '@test/app';
import { CENTRE_NAME } from '@test/factories';
import { storeSettings } from '@test/storedData';
import { fireEvent, screen } from '@testing-library/react-native';

import { DeviceMapView } from './DeviceMapView';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMap, Marker: View };
});

const WORLD_REGION = { latitude: 48, longitude: 4, latitudeDelta: 120, longitudeDelta: 340 };

const getMap = () => screen.getByTestId('native-map');
const getMarker = () => screen.getByLabelText(CENTRE_NAME);

beforeEach(async () => {
  services.MapView = DeviceMapView;
  storeSettings({ theme: 'dark' });
  await launchApp();
  await openTab('Centres');
  await press('Map', 'tab');
});

it('follows the theme', () => {
  expect(getMap().props.userInterfaceStyle).toBe('dark');
});

it('places a marker at the centre', () => {
  expect(getMarker().props.coordinate).toEqual({ latitude: 44.736, longitude: 8.838 });
});

it('stops tracking view changes once a marker is drawn', async () => {
  await advanceTime(500);

  expect(getMarker().props.tracksViewChanges).toBe(false);
});

it('keeps the preview open when the map also reports the marker press', () => {
  fireEvent.press(getMarker());

  fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press' } });

  expect(screen.getByText('View centre')).toBeOnTheScreen();
});

it('clusters the centres after a zoom out has ended', () => {
  fireEvent(getMap(), 'regionChangeComplete', WORLD_REGION);

  expect(screen.getByLabelText('2 centres')).toBeOnTheScreen();
});

it('zooms in on a tapped cluster', () => {
  fireEvent(getMap(), 'regionChangeComplete', WORLD_REGION);

  fireEvent.press(screen.getByLabelText('2 centres'));

  expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(170);
});
