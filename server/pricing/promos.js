import { normalizeCode } from '../../core/typedText.js';
import { refuse } from '../Refusal.js';

export const activePromos = ({ operator, clock }) =>
  operator.promos.filter(({ validTo }) => clock.now() < Date.parse(validTo));

export function requirePromo(services, typedCode, cityId) {
  const code = normalizeCode(typedCode);
  return (
    activePromos(services).find((promo) => promo.code === code && promo.cityIds.includes(cityId)) ??
    refuse('PROMO_INVALID', { field: 'promoCode' })
  );
}
