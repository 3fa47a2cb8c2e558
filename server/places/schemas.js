import { PLACE_KINDS } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import { latitude, longitude, object, oneOf, text } from '../http/schemaTypes.js';

export const Place = object(
  { lat: latitude, lng: longitude },
  {
    label: { ...text(LIMITS.placeLabel), default: '' },
    address: { ...text(LIMITS.placeAddress), default: '' },
    kind: oneOf(PLACE_KINDS),
  },
);
