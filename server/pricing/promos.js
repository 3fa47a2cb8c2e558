import { normalizeCode } from '../../core/typedText.js';
import { defineQuery } from '../db/defineQuery.js';
import { refuse } from '../Refusal.js';

const MESSAGES = {
  unknown: 'We do not know that code. Please check its spelling.',
  expired: 'That code has expired.',
  other_city: 'That code is not valid in this city.',
  used_up: 'You have already used that code as often as it allows.',
};

const refusePromo = (reason) => refuse('PROMO_INVALID', { field: 'promoCode', reason, message: MESSAGES[reason] });
const hasExpired = ({ validTo }, clock) => clock.now() >= Date.parse(validTo);

// A use is a booking that carries the code, so a ride that never happens gives its use back by itself.
const countUses = defineQuery(
  (db, p) =>
    db
      .selectFrom('bookings')
      .select(db.fn.countAll().as('uses'))
      .where('user_id', '=', p.userId)
      .where('promo_code', '=', p.code)
      .where('status', 'not in', ['cancelled', 'no_driver']),
  ([{ uses }]) => uses,
);

export const listedPromos = ({ operator, clock }) =>
  operator.promos.filter((promo) => promo.listed !== false && !hasExpired(promo, clock));

export function requirePromo({ operator, clock }, typedCode, cityId) {
  const code = normalizeCode(typedCode);
  const named = operator.promos.filter((promo) => promo.code === code);
  if (named.length === 0) refusePromo('unknown');
  const live = named.filter((promo) => !hasExpired(promo, clock));
  if (live.length === 0) refusePromo('expired');
  return live.find(({ cityIds }) => cityIds.includes(cityId)) ?? refusePromo('other_city');
}

/** Exact only while the rider is locked. */
export async function requireUseLeft(session, promo, rider) {
  const isUsedUp =
    promo.usesPerRider && (await countUses(session, { userId: rider.id, code: promo.code })) >= promo.usesPerRider;
  return isUsedUp ? refusePromo('used_up') : promo;
}
