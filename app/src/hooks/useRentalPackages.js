import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api';
import { useDraftStore } from '../store/draftStore';

const isSameOffering = (a, b) => a.kind === b.kind && a.hours === b.hours;

/**
 * A city's packages, shortest first. Each class has its own record of a package; any of them stands for all in a
 * trip, so `offerings` has one of each. The draft always holds one of this city's.
 */
export function useRentalPackages(city) {
  const packageId = useDraftStore((draft) => draft.packageId);
  const query = useQuery({
    queryKey: ['rentalPackages', city?.id],
    queryFn: ({ signal }) => api.get('/rental-packages', { params: { cityId: city.id }, signal }),
    enabled: Boolean(city),
  });

  const all = query.data ?? [];
  const offerings = all
    .filter((each) => each === all.find((other) => isSameOffering(each, other)))
    .sort((a, b) => a.hours - b.hours);
  const drafted = all.find(({ id }) => id === packageId);
  const selected = drafted && offerings.find((each) => isSameOffering(each, drafted));

  const validId = drafted?.id ?? offerings[0]?.id ?? null;
  const isSettled = !city || Boolean(query.data);
  useEffect(() => {
    if (isSettled && validId !== packageId) useDraftStore.setState({ packageId: validId });
  }, [isSettled, validId, packageId]);

  return { query, offerings, selected };
}
