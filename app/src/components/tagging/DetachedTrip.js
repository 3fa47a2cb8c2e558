import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** What any screen of a walk-up trip becomes once that trip has left the account. */
export function DetachedTrip({ title, reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title} footer={<Button title={t('tracking.home')} onPress={() => navigation.popToTop()} />}>
      <EmptyState icon={CircleX} title={t('notMyRide.gone')} text={t(`notMyRide.why.${reason}`)} />
    </Screen>
  );
}
