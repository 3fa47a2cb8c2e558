import { PLACE_KINDS } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import { described, latitude, longitude, object, oneOf, text } from '../http/schemaTypes.js';

const point = { lat: latitude, lng: longitude };
const names = {
  label: { ...text(LIMITS.placeLabel), default: '' },
  address: { ...text(LIMITS.placeAddress), default: '' },
  kind: oneOf(PLACE_KINDS),
};
const note = described(text(LIMITS.placeNote), 'What the rider wants the driver to know about a pickup');
const match = described(
  oneOf(['exact', 'area']),
  '`area` when only the surroundings of what was typed are known, or the point is in doubt: let the rider set a pin',
);

export const Place = object(point, { ...names, note });
export const FoundPlace = object({ ...point, match }, names);
