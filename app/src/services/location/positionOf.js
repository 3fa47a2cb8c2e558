import { isoOf } from '../../utils/isoOf';

/** A device's location reading as the app keeps it. */
export const positionOf = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: isoOf(timestamp),
});
