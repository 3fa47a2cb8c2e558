import { useTranslation } from 'react-i18next';
import { Loading } from './Loading';
import { RefusalNotice } from './RefusalNotice';

/** Shows a query's data through `children(data)`, even stale data; until there is some, its wait or its failure. */
export function QueryState({ query, skeleton, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton ?? <Loading />;
  return <RefusalNotice error={query.error} action={{ title: t('common.retry'), onPress: () => query.refetch() }} />;
}
