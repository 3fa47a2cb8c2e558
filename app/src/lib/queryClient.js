import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

// Raise this when a kept answer changes shape: what was saved before is then dropped.
const STORED_FORMAT = '1';

/** Spread into a query's options to keep its answer for use offline. */
export const KEPT_ON_PHONE = { gcTime: Infinity, meta: { keptOnPhone: true } };

/** Spread into the options of what only its rider changes, and so needs no fetch for each screen that shows it. */
export const SELDOM_CHANGED = { staleTime: 10 * 60_000 };

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read is shown at once with a retry, never left spinning until the network returns.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      // By default only fields that were read cause a render, so one behind an `||` can stay stale for good.
      notifyOnChangeProps: 'all',
    },
    mutations: { gcTime: 0 },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** Fetches again, dropping any answer on its way: that one may predate what we are after. */
export async function refresh(queryKey, refetchType = 'active') {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey, refetchType });
}

/** Writes what a change's answer told us into a query, where no older answer can then undo it. */
export async function amend(queryKey, update) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, update);
}

/** Loads the kept answers, and from then on saves them as they change. */
export async function keepQueriesOnPhone(key) {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key, throttleTime: 250 }),
    buster: STORED_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      // By data and not by status, so that a refetch that fails offline does not erase the last answer.
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keptOnPhone) && state.data !== undefined,
    },
  });
  await restored;
  await queryClient.invalidateQueries({ refetchType: 'none' });
}
