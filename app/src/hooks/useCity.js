import { useCities } from './useCities';

export const useCity = (cityId) => useCities().data?.find(({ id }) => id === cityId) ?? null;
