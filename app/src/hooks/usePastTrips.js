import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { forgetOlderTrips, pastTripsQuery } from '../store/pastTrips';

const asOneList = ({ pages }) => pages.flat();

/** The paged query of ended trips, newest first. */
export function usePastTrips() {
  useEffect(() => forgetOlderTrips, []);
  return useInfiniteQuery({ ...pastTripsQuery, select: asOneList });
}
