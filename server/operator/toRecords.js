import { CAR_CLASSES } from '../../core/carClasses.js';
import { INDIA_TIME } from '../indiaTime.js';

// Bengaluru's minutes for 10 km in each hour, over its `minutesPer10Km` of 34. The 06:00 figure is interpolated.
const USUAL_PACE_BY_HOUR = [
  19, 19, 18, 17, 17, 18, 22, 26, 30, 31, 32, 31, 31, 30, 29, 31, 32, 33, 36, 35, 31, 27, 24, 21,
].map((minutes) => minutes / 34);
const USUAL_DETOUR = 1.35;

export const classesPricedIn = (priceLists) =>
  CAR_CLASSES.filter((carClass) => priceLists.some((prices) => prices[carClass]));

const cityRecord = (city) => ({
  id: city.id,
  name: city.name,
  serviceArea: city.serviceArea,
  center: city.center,
  ...INDIA_TIME,
  policeHotline: city.policeHotline,
  active: city.active,
  minutesPer10Km: city.minutesPer10Km,
  paceByHour: city.paceByHour ?? USUAL_PACE_BY_HOUR,
  detourFactor: city.detourFactor ?? USUAL_DETOUR,
  gstStateCode: city.gstStateCode,
  carClasses: {
    local: classesPricedIn([city.fares.local]),
    rental: classesPricedIn(city.rentalPackages),
    outstation: classesPricedIn([city.fares.outstation]),
  },
  pickupPoints: city.pickupPoints.map(({ at, note, ...point }) => ({ ...point, ...at, note: note.en })),
  pickupNotes: { airport: city.pickupNotes.airport?.en ?? null, station: city.pickupNotes.station?.en ?? null },
  translatedNotes: [...Object.values(city.pickupNotes), ...city.pickupPoints.map(({ note }) => note)].filter(
    (note) => note?.hi,
  ),
});

// An id says what the package is, so reordering or repricing packages keeps it.
const packagesOf = (city) =>
  city.rentalPackages.flatMap(({ kind, hours, includedKm, ...prices }) =>
    classesPricedIn([prices]).map((carClass) => ({
      id: `${city.id}-${kind}-${hours}h-${carClass}`,
      cityId: city.id,
      carClass,
      kind,
      hours,
      includedKm,
      ...prices[carClass],
    })),
  );

const meteredRulesOf = ({ id, fares, driverMinFactor, driverMaxFactor }) =>
  Object.entries(fares).flatMap(([tripType, tariffs]) =>
    classesPricedIn([tariffs]).map((carClass) => ({
      cityId: id,
      tripType,
      carClass,
      ...tariffs[carClass],
      driverMinFactor,
      driverMaxFactor,
    })),
  );

// Rentals are priced by package, so a class's rental rule only restates its cheapest one, with no band.
const rentalRulesOf = (packages) =>
  CAR_CLASSES.flatMap((carClass) =>
    packages
      .filter((rental) => rental.carClass === carClass)
      .sort((a, b) => a.price - b.price)
      .slice(0, 1),
  ).map(({ cityId, carClass, price, extraKm, extraHour }) => ({
    cityId,
    tripType: 'rental',
    carClass,
    baseFare: price,
    perKm: extraKm,
    perMin: Math.round(extraHour / 60),
    minFare: price,
    driverMinFactor: 1,
    driverMaxFactor: 1,
  }));

/** The API's flat records, from the checked file's nested form. */
export const toRecords = ({ company, cities, promos }) => ({
  company,
  cities: cities.map(cityRecord),
  fareRules: cities.flatMap((city) => [...meteredRulesOf(city), ...rentalRulesOf(packagesOf(city))]),
  rentalPackages: cities.flatMap(packagesOf),
  promos: promos.map((promo) => ({
    ...promo,
    terms: promo.terms ?? '',
    cityIds: promo.cityIds ?? cities.map((city) => city.id),
  })),
});
