import { isLive } from '@citycab/core/bookingStates.js';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { openBookingsQuery } from '../store/bookingCache';

/** The ride that is happening now, if any, and those booked for later, soonest first. */
export function useOpenBookings() {
  const query = useQuery(openBookingsQuery);
  const { data } = query;
  const groups = useMemo(() => {
    const open = data ?? [];
    const live = open.filter(({ status }) => isLive(status));
    return {
      live: live.find(({ status }) => status === 'on_trip') ?? live[0] ?? null,
      upcoming: open
        .filter(({ status }) => !isLive(status))
        .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt)),
    };
  }, [data]);
  return { ...groups, query };
}
