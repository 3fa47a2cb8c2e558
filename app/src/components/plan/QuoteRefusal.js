import { cityAt } from '@citycab/core/geo.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../../store/draftStore';
import { useCityAt } from '../../store/resources/service';
import { setupScreenFor } from '../../utils/setupScreenFor';
import { RefusalNotice } from '../common/RefusalNotice';

/** Why a trip has no fares, with the one tap that puts it right. */
export function QuoteRefusal({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripType, pickup, drop, stops, change } = useDraftStore();
  const city = useCityAt(pickup);

  const switchTo = (type) => ({
    title: t(`plan.switchTo.${type}`),
    onPress() {
      // A rental has stops in place of a drop: the one that left the city is where the rider wants to go.
      change({ tripType: type, stops: [], drop: stops.find((stop) => !cityAt([city], stop)) ?? drop });
      navigation.replace(setupScreenFor(type));
    },
  });
  const edit = (field, title) => ({
    title: t(title),
    onPress: () => navigation.navigate('PlaceSearch', { field, alone: tripType === 'rental' }),
  });

  const remedies = {
    NOT_SERVICED: edit('pickup', 'plan.changePickup'),
    SAME_PLACE: edit('drop', 'plan.changeDrop'),
    TOO_FAR: edit('drop', 'plan.changeDrop'),
    USE_OUTSTATION: switchTo('outstation'),
    USE_LOCAL: switchTo('local'),
  };
  return <RefusalNotice error={error} onRetry={onRetry} action={remedies[error.code]} />;
}
