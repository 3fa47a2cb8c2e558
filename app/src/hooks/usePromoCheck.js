import { normalizeCode } from '@citycab/core/typedText.js';
import { usePromo } from '../store/resources/promos';
import { useDebounced } from './useDebounced';

const PAUSE_MS = 400;

/** The promo that a typed code gives in a city. While `checking`, the amount payable is not yet known. */
export function usePromoCheck(typed, cityId) {
  const code = normalizeCode(typed);
  const asked = useDebounced(code, PAUSE_MS);
  const query = usePromo(asked, cityId);

  const checking = code !== '' && (code !== asked || query.isFetching || query.isPending);
  const answered = code !== '' && !checking;
  // A code made of dots reads as another path, whose answer is no promo.
  const promo = answered && query.isSuccess && query.data.code === code ? query.data : null;
  const unanswered = answered && query.error?.retryable ? query.error : null;
  const invalid = answered && !promo && !unanswered;
  return { promo, checking, unanswered, invalid, reason: query.error?.reason ?? 'unknown', recheck: query.refetch };
}
