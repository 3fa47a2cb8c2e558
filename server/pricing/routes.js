import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { checkTrip, tripFrom } from './checkTrip.js';
import { listedPromos, requirePromo, requireUseLeft } from './promos.js';
import { quoteTrip } from './quoteTrip.js';
import { City, FareRule, Promo, Quote, RentalPackage, TRIP_FIELDS } from './schemas.js';

const listByCity = (call, summary, record, listName) => ({
  call,
  door: 'anyone',
  summary,
  query: t.object({}, { cityId: t.id }),
  answer: t.listOf(record),
  act: ({ operator }, { query }) => operator[listName].filter(({ cityId }) => !query.cityId || cityId === query.cityId),
});

export const pricingRoutes = [
  {
    call: 'GET /cities',
    door: 'anyone',
    summary: 'The operator’s cities',
    answer: t.listOf(City),
    act: ({ operator }) => operator.cities,
  },
  listByCity('GET /fare-rules', 'Tariffs and bands', FareRule, 'fareRules'),
  listByCity('GET /rental-packages', 'Rental packages', RentalPackage, 'rentalPackages'),
  { call: 'GET /promos', door: 'anyone', summary: 'Listed promos', answer: t.listOf(Promo), act: listedPromos },
  {
    call: 'GET /promos/:code',
    door: 'rider',
    summary: 'Check a promo code for a city',
    params: t.object({ code: t.text(LIMITS.promoCode) }),
    query: t.object({ cityId: t.id }),
    answer: Promo,
    act: (services, { rider, params, query }) =>
      requireUseLeft(services.db, requirePromo(services, params.code, query.cityId), rider),
  },
  {
    call: 'POST /quotes',
    door: 'rider',
    summary: 'The estimate and band of each class for a trip',
    body: t.input(TRIP_FIELDS.required, TRIP_FIELDS.optional),
    answer: Quote,
    act(services, { body }) {
      const trip = tripFrom(body);
      return quoteTrip(services, checkTrip(services, trip), trip);
    },
  },
];
