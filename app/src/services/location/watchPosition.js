import * as Location from 'expo-location';
import { positionOf } from './positionOf';

const WATCH = { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 10 };

/** Asks for permission, then reports positions until the returned function is called. */
export function watchPosition({ onPosition, onUnavailable }) {
  const watching = (async () => {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new Error('Location permission was denied.');
    return Location.watchPositionAsync(WATCH, (reading) => onPosition(positionOf(reading)), onUnavailable);
  })().catch((error) => void onUnavailable(error));

  return () => watching.then((subscription) => subscription?.remove());
}
