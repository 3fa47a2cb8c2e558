import { positionOf } from './positionOf';

// expo-location's web watch reports no errors, and goes silent when started a second time.
export function watchPosition({ onPosition, onUnavailable }) {
  const id = navigator.geolocation.watchPosition((reading) => onPosition(positionOf(reading)), onUnavailable, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}
