import { useTranslation } from 'react-i18next';
import { formatDistance, formatDuration } from '../../utils/format';
import { Button } from '../common/Button';
import { BookingRefusal } from '../confirm/BookingRefusal';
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
  const { draft, city, quote, search, whyNot } = plan;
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
          <BookingRefusal action={search} onRetry={whyNot ? undefined : plan.proceed} />
          <Button title={t(nextStep)} busy={search.busy} disabledReason={whyNot && t(whyNot)} onPress={plan.proceed} />
        </>
      }
    >
      {children}
    </MapScreen>
  );
}
