// Phones, plates, GSTINs and UPI addresses here are made up: never call, text or pay them.

const place = (label, address, lat, lng, kind) => ({ label, address, lat, lng, kind });

export const PLACES = {
  mumbaiAirport: place('Mumbai Airport Terminal 2', 'Sahar, Mumbai', 19.0974, 72.8745, 'airport'),
  bandra: place('Bandra West', 'Mumbai', 19.0596, 72.8295, 'locality'),
  andheri: place('Andheri West', 'Mumbai', 19.1364, 72.8296, 'locality'),
  dadarStation: place('Dadar Station', 'Dadar, Mumbai', 19.0186, 72.843, 'station'),
  colaba: place('Colaba', 'Mumbai', 18.9067, 72.8147, 'locality'),
  pune: place('Pune', 'Maharashtra', 18.5204, 73.8567, 'town'),
  connaughtPlace: place('Connaught Place', 'Delhi', 28.6315, 77.2167, 'locality'),
  saket: place('Saket', 'Delhi', 28.5245, 77.2066, 'locality'),
  jaisalmer: place('Jaisalmer', 'Rajasthan', 26.9157, 70.9083, 'town'),
};

export const LOCAL_TRIP = { tripType: 'local', pickup: PLACES.mumbaiAirport, drop: PLACES.bandra };
export const OUTSTATION_TRIP = {
  tripType: 'outstation',
  pickup: PLACES.bandra,
  drop: PLACES.pune,
  outstationKind: 'one_way',
};

export const BUSINESS = { company: 'Test Traders', gstin: '27AAACZ9999Z1ZC', billingEmail: 'accounts@example.com' };

const CAR_MODELS = { hatchback: 'Maruti Swift', sedan: 'Honda Amaze', suv: 'Toyota Innova' };

let phones = 0;
let drivers = 0;

/** A phone number that this process has not handed out before. */
export const newPhone = () => `+9198${String(70_000_000 + ++phones)}`;

/** `{id, ...the body of PUT /dispatch/drivers/:id}`, with an id and a plate of its own. */
export function newDriver({ carClass = 'sedan', ...fields } = {}) {
  const serial = ++drivers;
  const office = String(1 + Math.floor(serial / 9000)).padStart(2, '0');
  return {
    id: `driver-${serial}`,
    name: `Test Driver ${serial}`,
    photoUrl: `/photos/driver-${serial}.png`,
    rating: 4.5,
    phoneMasked: '+912240000000',
    carModel: CAR_MODELS[carClass],
    carClass,
    plate: `MH${office}ZZ${1000 + (serial % 9000)}`,
    merchantId: 'testcab@example',
    ...fields,
  };
}

const promo = (code, discountPct, maxDiscount, cityIds, validTo = '2099-01-01T00:00:00.000Z') => ({
  code,
  title: `${discountPct}% off`,
  terms: 'For tests only.',
  discountPct,
  maxDiscount,
  validTo,
  cityIds,
});

export const PROMOS = {
  tenPercent: promo('SAVE10', 10, 1_000_000, ['mumbai', 'delhi']),
  capped: promo('HALF', 50, 2500, ['mumbai']),
  free: promo('FREERIDE', 100, 10_000_000, ['mumbai']),
  delhiOnly: promo('DELHI20', 20, 10_000, ['delhi']),
  expired: promo('OLD20', 20, 10_000, ['mumbai'], '2020-01-01T00:00:00.000Z'),
};

export const withSamplePromos = (operator) => ({ ...operator, promos: Object.values(PROMOS) });
