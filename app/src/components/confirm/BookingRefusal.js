import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '../common/RefusalNotice';

const CHANGE_TIME = { title: 'confirm.changeTime', go: (navigation) => navigation.goBack() };
const REMEDIES = {
  SCHEDULE_OUT_OF_RANGE: CHANGE_TIME,
  RETURN_TOO_EARLY: CHANGE_TIME,
  BUSINESS_PROFILE_MISSING: { title: 'confirm.addProfile', go: (navigation) => navigation.navigate('BusinessProfile') },
};

/** Why the booking `action` failed, with the way to put it right. */
export function BookingRefusal({ action: { error, reset }, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remedy = REMEDIES[error?.code];

  function putRight() {
    reset();
    remedy.go(navigation);
  }

  return (
    <RefusalNotice error={error} onRetry={onRetry} action={remedy && { title: t(remedy.title), onPress: putRight }} />
  );
}
