import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenBookings } from '../../store/resources/bookings';
import { formatDistance, formatDuration } from '../../utils/format';
import { screenForBooking } from '../../utils/screenForBooking';
import { Button } from '../common/Button';
import { RefusalNotice } from '../common/RefusalNotice';
import { RouteMap } from '../map/RouteMap';
import { MapScreen } from './MapScreen';

function titleOf({ draft, quote }, t) {
  const title = t(`plan.title.${draft.tripType}`);
  if (!quote.data || draft.tripType === 'rental') return title;
  const distance = formatDistance(quote.data.distanceM);
  if (draft.tripType === 'outstation' && draft.outstationKind === 'return') return t('plan.bothWays', { distance });
  return `${distance} · ${formatDuration(quote.data.durationS)}`;
}

/** The frame of the three set-up screens: the trip on the map, its details, and the step to offers or to a time. */
export function PlanScreen({ plan, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { live } = useOpenBookings();
  const { draft, city, quote, search } = plan;

  const openRide = live &&
    search.error?.code === 'ACTIVE_BOOKING_EXISTS' && {
      title: t('plan.openRide'),
      onPress: () => navigation.navigate(...screenForBooking(live)),
    };
  const nextStep = draft.mode === 'now' ? 'plan.seeOffers' : 'plan.chooseTime';

  return (
    <MapScreen
      title={titleOf(plan, t)}
      renderMap={(insets) => (
        <RouteMap
          pickup={draft.pickup}
          stops={draft.stops}
          drop={draft.drop}
          routeLine={quote.data?.routeLine}
          cityId={city?.id}
          insets={insets}
        />
      )}
      footer={
        <>
          <RefusalNotice error={search.error} onRetry={search.retry} action={openRide || undefined} />
          <Button
            title={t(quote.data && plan.carClasses.length === 0 ? 'plan.chooseClass' : nextStep)}
            busy={search.busy}
            disabled={!plan.canProceed}
            onPress={plan.proceed}
          />
        </>
      }
    >
      {children}
    </MapScreen>
  );
}
