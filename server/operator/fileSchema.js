import * as v from 'valibot';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { PACKAGE_KINDS } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import { normalizeCode } from '../../core/typedText.js';
import {
  decimal,
  gstin,
  instant,
  matching,
  mobileNumber,
  numberToDial,
  oneOf,
  point,
  positivePrice,
  price,
  stateCode,
  typed,
  webAddress,
  whole,
  words,
  yesOrNo,
} from './values.js';

export const PACE_RANGE = [0.1, 5];
export const DETOUR_RANGE = [1, 3];

/** A set of named fields. An unknown one is a mistake, since it is usually a known one misspelt. */
function fields(entries) {
  const names = Object.keys(entries).join(', ');
  const isFields = (value) => value?.constructor === Object;
  const stranger = v.never(`is not a field. The fields here are ${names}`);
  return v.pipe(v.custom(isFields, `must hold the fields ${names}`), v.objectWithRest(entries, stranger, 'is missing'));
}

const listOf = (item) => v.array(item, 'must be a list, with "- " before each entry');
const optionalListOf = (item) => v.nullish(listOf(item), []);
const atLeast = (count, what) => v.minLength(count, `needs at least ${what}`);
const forEachClass = (entry) => Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, entry]));

const cityId = matching(/^[a-z][a-z0-9-]{0,39}$/i, 'letters, digits and hyphens, such as navi-mumbai');
const note = words(400);
const meterPrices = { baseFare: price, perKm: price, perMin: price, minFare: positivePrice };
const dailyPrices = { minKmPerDay: v.nullish(whole(0, 1000), '250'), allowancePerDay: v.nullish(price, '300') };
const tariffs = (prices) => fields(forEachClass(v.nullish(fields(prices))));
const inEnglishAndHindi = fields({ en: note, hi: v.nullish(note) });
const inEnglish = v.pipe(
  note,
  v.transform((en) => ({ en })),
);
const pickupNote = v.lazy((value) => (value?.constructor === Object ? inEnglishAndHindi : inEnglish));

const company = fields({
  name: v.nullish(words(LIMITS.company), null),
  address: v.nullish(note, null),
  gstin: v.nullish(gstin, null),
  gstPct: v.nullish(decimal(0, 40), '5'),
  helpline: v.nullish(numberToDial, null),
  sosPhone: v.nullish(mobileNumber, null),
  grievanceOfficer: v.nullish(note, null),
  privacyUrl: v.nullish(webAddress, null),
  termsUrl: v.nullish(webAddress, null),
});

const rentalPackage = fields({
  kind: oneOf(PACKAGE_KINDS),
  hours: whole(1, 24),
  includedKm: whole(1, 2000),
  ...forEachClass(v.nullish(fields({ price: positivePrice, extraKm: price, extraHour: price }))),
});

const city = fields({
  id: cityId,
  name: words(LIMITS.name),
  active: v.optional(yesOrNo, 'true'),
  policeHotline: matching(/^\+?\d{3,15}$/, 'a number to dial, with no spaces, such as 112'),
  gstStateCode: v.nullish(stateCode, null),
  center: point,
  minutesPer10Km: decimal(5, 120),
  paceByHour: v.nullish(
    v.pipe(listOf(decimal(...PACE_RANGE)), v.length(24, 'needs 24 numbers, the first for midnight')),
  ),
  detourFactor: v.nullish(decimal(...DETOUR_RANGE)),
  serviceArea: v.pipe(listOf(point), atLeast(3, '3 corners')),
  driverMinFactor: decimal(0.1, 1),
  driverMaxFactor: decimal(1, 5),
  fares: fields({ local: tariffs(meterPrices), outstation: tariffs({ ...meterPrices, ...dailyPrices }) }),
  rentalPackages: optionalListOf(rentalPackage),
  pickupNotes: v.nullish(fields({ airport: v.nullish(pickupNote), station: v.nullish(pickupNote) }), {}),
  pickupPoints: optionalListOf(
    fields({ name: words(LIMITS.placeLabel), at: point, radiusM: whole(1, 20_000), note: pickupNote }),
  ),
});

const promo = fields({
  code: typed(`up to ${LIMITS.promoCode} letters, digits and hyphens`, (text) => {
    const code = normalizeCode(text);
    return /^[\w-]+$/.test(code) && code.length <= LIMITS.promoCode ? code : null;
  }),
  title: words(120),
  terms: v.nullish(note),
  discountPct: whole(1, 100),
  maxDiscount: positivePrice,
  validTo: instant,
  usesPerRider: v.nullish(whole(1, 10_000), null),
  listed: v.nullish(yesOrNo, 'true'),
  cityIds: v.optional(v.pipe(listOf(cityId), atLeast(1, 'one city'))),
});

export const fileSchema = fields({
  company: v.nullish(company, {}),
  cities: v.pipe(listOf(city), atLeast(1, 'one city')),
  promos: optionalListOf(promo),
});
