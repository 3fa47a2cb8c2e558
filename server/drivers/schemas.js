import { described, nullable, number, object, string } from '../http/schemaTypes.js';
import { carClass } from '../pricing/schemas.js';

export const driverFields = {
  id: string,
  name: string,
  photoUrl: nullable(string),
  rating: number,
  phoneMasked: nullable(string),
  carModel: string,
  carClass,
  plate: string,
};

export const Driver = object({
  ...driverFields,
  merchantId: nullable(string),
  tagQr: described(string, 'The text of this cab’s sticker. It changes only with the plate'),
});
