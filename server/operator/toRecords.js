import { CAR_CLASSES } from '../../core/carClasses.js';
import { INDIA_TIME } from './values.js';

const cityRecord = (city) => ({
  id: city.id,
  name: city.name,
  serviceArea: city.serviceArea,
  center: city.center,
  ...INDIA_TIME,
  policeHotline: city.policeHotline,
  active: city.active,
  minutesPer10Km: city.minutesPer10Km,
  pickupPoints: city.pickupPoints.map(({ at, ...point }) => ({ ...point, ...at })),
  pickupNotes: city.pickupNotes,
});

// An id says what the package is, so reordering or repricing packages keeps it.
const packagesOf = (city) =>
  city.rentalPackages.flatMap(({ kind, hours, includedKm, ...prices }) =>
    CAR_CLASSES.filter((carClass) => prices[carClass]).map((carClass) => ({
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
    CAR_CLASSES.map((carClass) => ({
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
export const toRecords = ({ cities, promos }) => ({
  cities: cities.map(cityRecord),
  fareRules: cities.flatMap((city) => [...meteredRulesOf(city), ...rentalRulesOf(packagesOf(city))]),
  rentalPackages: cities.flatMap(packagesOf),
  promos: promos.map((promo) => ({
    ...promo,
    terms: promo.terms ?? '',
    cityIds: promo.cityIds ?? cities.map((city) => city.id),
  })),
});
