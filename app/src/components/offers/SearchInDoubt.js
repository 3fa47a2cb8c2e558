import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { RouteSummary } from '../ride/RouteSummary';

/** A search whose outcome only the server knows. It offers nothing to tap, since anything might book twice. */
export function SearchInDoubt({ booking }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('doubt.heading')}>
      <EmptyState icon={Hourglass} title={t('doubt.title')} text={t('doubt.text')} />
      <Card>
        <RouteSummary trip={booking} />
      </Card>
    </Screen>
  );
}
