import { metresBetween } from '@citycab/core/geo.js';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { RouteMap } from '../src/components/map/RouteMap';
import '../src/i18n';
import { queryClient } from '../src/lib/queryClient';
import { rememberPing, usePingStore } from '../src/store/pingStore';
import { nativeMap } from './support/nativeMap';

const PICKUP = { label: 'Airport', lat: 19.0974, lng: 72.8745 };
const DROP = { label: 'Bandra', lat: 19.0596, lng: 72.8295 };

const logged = (event) => nativeMap.log.filter((entry) => entry.event === event);
const cab = () => screen.getByTestId('cab').props;
const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const holds = (region, { lat, lng }) =>
  Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
  Math.abs(lng - region.longitude) < region.longitudeDelta / 2;

function ping(second, fields) {
  const at = new Date(second * 1000).toISOString();
  act(() => rememberPing({ bookingId: 'ride', lat: 19.08, lng: 72.85, heading: 0, at, ...fields }));
}

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

const tree = (props) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Map">
          {() => <RouteMap pickup={{ ...PICKUP }} drop={{ ...DROP }} stops={[]} bookingId="ride" {...props} />}
        </Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  </QueryClientProvider>
);

function showMap(props, { tileUrl = null, ready = true } = {}) {
  queryClient.setQueryData(['config'], { map: { tileUrl, credits: [] } });
  queryClient.setQueryData(['cities'], []);
  render(tree(props));
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  if (ready) fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => {
  jest.useFakeTimers();
  usePingStore.setState({}, true);
  nativeMap.log.length = 0;
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test('the map opens on the whole trip, with its pins and its road', () => {
  const bend = { lat: 19.12, lng: 72.8 };
  const routeLine = [PICKUP, bend, DROP].map(({ lat, lng }) => [lat, lng]);
  showMap({ routeLine });

  const { initialRegion } = screen.getByTestId('map').props;
  for (const point of [PICKUP, bend, DROP]) expect(holds(initialRegion, point)).toBe(true);
  expect(initialRegion.longitudeDelta).toBeLessThan(0.2);
  expect(pointOf(screen.getByTestId('drop-pin').props.coordinate)).toEqual({ lat: DROP.lat, lng: DROP.lng });
  expect(screen.UNSAFE_getAllByType('Polyline')[0].props.coordinates.map(pointOf)[1]).toEqual(bend);
  expect(screen.UNSAFE_queryByType('UrlTile')).toBeNull();
});

test('the operator’s tiles are drawn when there are some', () => {
  showMap({}, { tileUrl: 'https://tiles.example/{z}/{x}/{y}.png' });
  expect(screen.UNSAFE_getByType('UrlTile').props.urlTemplate).toBe('https://tiles.example/{z}/{x}/{y}.png');
});

test('pings timed 1, 3, 2 and headings 350 then 10: the cab stays at 3, turns 20 degrees and is not remounted', () => {
  showMap();
  ping(1, { lat: 19.08, heading: 350 });
  ping(3, { lat: 19.082, heading: 10 });
  ping(2, { lat: 19.081, heading: 180 });

  const poses = [];
  for (let step = 0; step < 25; step++) {
    poses.push({ lat: cab().coordinate.latitude, heading: cab().rotation });
    pass(100);
  }
  const turned = poses.slice(1).map(({ heading }, index) => (heading - poses[index].heading + 360) % 360);
  expect(turned.reduce((sum, degrees) => sum + degrees)).toBeCloseTo(20);
  expect(poses[10].lat).toBeCloseTo(19.081, 4);
  expect(poses.at(-1)).toEqual({ lat: expect.closeTo(19.082, 9), heading: expect.closeTo(10) });
  expect(logged('mount').filter(({ name }) => name === 'cab')).toHaveLength(1);

  // Apple's map ignores `rotation`, and Google's would add the two.
  const { style } = cab().children.props;
  expect(style).toEqual(Platform.OS === 'ios' && { transform: [{ rotate: '10deg' }] });
});

test('a ping that comes mid-glide carries on from where the cab is drawn', () => {
  showMap();
  ping(1, { lat: 19.08 });
  ping(3, { lat: 19.084 });
  pass(1000);
  const before = pointOf(cab().coordinate);
  ping(5, { lat: 19.088 });
  pass(20);
  expect(metresBetween(before, pointOf(cab().coordinate))).toBeLessThan(15);
});

test('a ping renders the cab’s marker and nothing else, and a cab at rest renders nothing', () => {
  showMap();
  ping(0);
  nativeMap.log.length = 0;
  for (let second = 1; second <= 20; second++) {
    ping(second, { lat: 19.08 + second / 10_000 });
    pass(1000);
  }
  pass(100);
  expect(new Set(nativeMap.log.map(({ event, name }) => `${event} ${name}`))).toEqual(new Set(['render cab']));

  nativeMap.log.length = 0;
  ping(21, { bookingId: 'another' });
  pass(5000);
  expect(nativeMap.log).toEqual([]);
});

test('the map moves to keep the cab in view, until the rider drags it', () => {
  const [far, further] = [19.2, 19.4].map((lat) => ({ lat, lng: 72.95 }));
  showMap({}, { ready: false });
  ping(1, far);
  expect(logged('move')).toEqual([]);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  for (const point of [PICKUP, DROP, far]) expect(holds(logged('move').at(-1).region, point)).toBe(true);

  fireEvent(screen.getByTestId('map'), 'panDrag');
  nativeMap.log.length = 0;
  ping(2, further);
  expect(logged('move')).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Centre the map' }));
  expect(holds(logged('move').at(-1).region, further)).toBe(true);
});

test('the same trip fetched again does not move the map', () => {
  showMap();
  nativeMap.log.length = 0;
  screen.rerender(tree());
  expect(logged('move')).toEqual([]);
});

const STOP = { label: 'Khar', lat: 19.07, lng: 72.84 };
const JUHU = { label: 'Juhu', lat: 19.1, lng: 72.83 };

const markers = () =>
  nativeMap
    .drawn()
    .flatMap(({ name, text, points }) => (points ? [] : `${name} ${text}`.trim()))
    .sort();
const lineEnds = () => nativeMap.drawn().flatMap(({ points }) => points?.at(-1).latitude ?? []);

test('pins and lines that come and go, before or after others, leave nothing behind', () => {
  showMap({ drop: null });
  ping(1);
  screen.rerender(tree({ stops: [STOP] }));
  expect(markers()).toEqual(['cab', 'drop-pin Bandra', 'pickup-pin Airport', 'stop-pin 1']);
  expect(lineEnds()).toEqual([DROP.lat, DROP.lat]);

  screen.rerender(tree({ drop: null, bookingId: null }));
  expect(markers()).toEqual(['pickup-pin Airport']);
  expect(lineEnds()).toEqual([]);
});

test('a pin shows its place’s new name', () => {
  showMap();
  screen.rerender(tree({ drop: JUHU }));
  expect(markers()).toEqual(['drop-pin Juhu', 'pickup-pin Airport']);
});

const appBecomes = (state) =>
  AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));

test.each([
  ['another screen covers it', () => navigation.navigate('Other'), () => navigation.goBack()],
  ['the app is left', () => appBecomes('background'), () => appBecomes('active')],
])('a trip that changes while %s is drawn as it now is', (_, leave, comeBack) => {
  showMap({ stops: [STOP] });
  act(leave);
  nativeMap.hide();
  screen.rerender(tree({ drop: JUHU }));
  nativeMap.show();
  act(comeBack);
  pass(500);
  expect(markers()).toEqual(['drop-pin Juhu', 'pickup-pin Airport']);
  expect(lineEnds()).toEqual([JUHU.lat, JUHU.lat]);
});

test('the map’s logo is lifted over the sheet, and its centre stays in the middle', () => {
  showMap({ insets: { top: 80, bottom: 24 } }, { ready: false });
  const map = () => screen.getByTestId('map').props;
  expect(map().mapPadding).toBeUndefined();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  if (map().provider === 'google') expect(map().mapPadding).toEqual({ top: 24, left: 0, right: 0, bottom: 24 });
  else expect(map().legalLabelInsets.bottom).toBe(24);
});
