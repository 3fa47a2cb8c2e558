import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { forgetOlderTrips, pastTripsQuery } from '../store/pastTrips';

/** Ended `trips`, newest first, and their `query`. While there are more, `older` is `{show, busy}`. */
export function usePastTrips() {
  useEffect(() => forgetOlderTrips, []);
  const query = useInfiniteQuery(pastTripsQuery);
  const { data, hasNextPage, isError, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const pages = data?.pages ?? [];
  const [pagesWanted, setPagesWanted] = useState(0);
  const isOwed = hasNextPage && !isError && pages.length < pagesWanted;

  // A refresh takes the place of a page's fetch, so the page is asked for again after it.
  useEffect(() => {
    if (isOwed && !isFetching) fetchNextPage({ cancelRefetch: false });
  }, [isOwed, isFetching, fetchNextPage]);

  function show() {
    setPagesWanted(pages.length + 1);
    fetchNextPage({ cancelRefetch: false });
  }

  return { query, trips: pages.flat(), older: hasNextPage && { show, busy: isOwed || isFetchingNextPage } };
}
