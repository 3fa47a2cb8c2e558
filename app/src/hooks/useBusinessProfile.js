import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const BUSINESS_KEY = ['business'];

function nullIfNone(refusal) {
  if (refusal.code !== 'NOT_FOUND') throw refusal;
  return null;
}

/** The query of the rider's BusinessProfile. Its `data` is null when they have none. */
export const useBusinessProfile = () =>
  useQuery({ queryKey: BUSINESS_KEY, queryFn: () => api.get('/me/business').catch(nullIfNone) });
