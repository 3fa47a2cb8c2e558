import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { refusalText } from '../../i18n/refusalText';
import { useDraftStore } from '../../store/draftStore';
import { useCityAt } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { isoOf } from '../../utils/isoOf';
import { placeName } from '../../utils/placeName';
import { setupScreenFor } from '../../utils/setupScreenFor';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';

// A ride for now starts a little later with each moment, and so does its earliest return.
const RETURN_MARGIN_MS = 20 * 60_000;

/** Why a trip has no fares, with the one tap that puts it right. */
export function QuoteRefusal({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripType, pickup, drop, stops, change } = useDraftStore();
  const city = useCityAt(pickup);
  const stop = stops[error.stop];

  const switchTo = (type, places) => ({
    title: t(`plan.switchTo.${type}`),
    onPress() {
      change({ tripType: type, ...places });
      navigation.replace(setupScreenFor(type));
    },
  });
  const edit = (field, title) => ({
    title: t(title),
    onPress: () => navigation.navigate('PlaceSearch', { field, alone: tripType === 'rental' }),
  });

  if (stop) {
    const text = t(`plan.stopRefused.${error.code}`, { number: error.stop + 1, place: placeName(stop) });
    // A rental has stops in place of a drop, so its last one becomes the drop, and their order is kept.
    const action =
      error.code === 'USE_OUTSTATION'
        ? switchTo('outstation', drop ? {} : { stops: stops.slice(0, -1), drop: stops.at(-1) })
        : { title: t('plan.removeStop'), onPress: () => change({ stops: stops.filter((other) => other !== stop) }) };
    return <Notice tone="danger" text={text} action={action} />;
  }

  if (error.earliestReturnAt) {
    const returnAt = isoOf(Date.parse(error.earliestReturnAt) + RETURN_MARGIN_MS);
    const earliest = t('plan.earliestReturn', { time: formatCityDateTime(error.earliestReturnAt, city) });
    const title = t('plan.returnAt', { time: formatCityDateTime(returnAt, city) });
    const action = { title, onPress: () => change({ returnAt }) };
    return <Notice tone="danger" text={`${refusalText(error)} ${earliest}`} action={action} />;
  }

  const changePickup = edit('pickup', 'plan.changePickup');
  const changeDrop = edit('drop', 'plan.changeDrop');
  const remedies = {
    NOT_SERVICED: changePickup,
    NO_ROAD: error.field === 'pickup' ? changePickup : changeDrop,
    SAME_PLACE: changeDrop,
    TOO_FAR: changeDrop,
    USE_OUTSTATION: switchTo('outstation'),
    USE_LOCAL: switchTo('local'),
  };
  return <RefusalNotice error={error} onRetry={onRetry} action={remedies[error.code]} />;
}
