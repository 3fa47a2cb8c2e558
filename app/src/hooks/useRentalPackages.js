import { useEffect } from 'react';
import { useDraftStore } from '../store/draftStore';
import { useCityPackages } from '../store/resources/pricing';

const isSameOffering = (a, b) => a.kind === b.kind && a.hours === b.hours;

/**
 * A city's packages, shortest first. Each class has its own record of a package; any of them stands for all in a
 * trip, so `offerings` has one of each. The draft always holds one of this city's.
 */
export function useRentalPackages(city) {
  const packageId = useDraftStore((draft) => draft.packageId);
  const query = useCityPackages(city?.id);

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
