import { fareOfClass, payableOn } from '@citycab/core/fares.js';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { BookingRefusal } from '../../components/confirm/BookingRefusal';
import { CarAndFare } from '../../components/confirm/CarAndFare';
import { Checkout } from '../../components/confirm/Checkout';
import { ConfirmFrame } from '../../components/confirm/ConfirmFrame';
import { ConfirmPart } from '../../components/confirm/ConfirmPart';
import { TripDetails } from '../../components/confirm/TripDetails';
import { useChoices } from '../../hooks/useChoices';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { tripOf, useDraftStore } from '../../store/draftStore';
import { useOpenBookings } from '../../store/resources/bookings';
import { useQuote } from '../../store/resources/pricing';
import { scheduleRide } from '../../store/resources/requests';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { describePrice } from '../../utils/describePrice';
import { finishBooking } from './finishBooking';

function Terms({ draft, quote, fare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const city = useCity(quote.data.cityId);
  const choices = useChoices(quote.data.cityId);
  const { upcoming } = useOpenBookings();
  const showTrips = () => finishBooking(navigation, 'Trips');
  const schedule = useChange(scheduleRide, {
    onSuccess: showTrips,
    onError({ code }) {
      if (code !== 'FARE_CHANGED' && code !== 'PROMO_INVALID') return;
      quote.refetch();
      if (choices.promo) choices.promoCheck.recheck();
    },
  });

  const { scheduledAt, fareMode, tripType } = draft;
  const trip = tripOf(draft);
  const isExact = fareMode === 'exact';
  const price = describePrice(isExact ? { low: fare.estimate } : fare, choices.promo);
  const busy = schedule.busy || Boolean(schedule.result);
  const hasTwin = !busy && upcoming.some((other) => Date.parse(other.scheduledAt) === Date.parse(scheduledAt));

  const confirm = () =>
    schedule.run({
      ...trip,
      ...choices.body,
      carClass: fare.carClass,
      scheduledAt,
      fareMode,
      expectedFare: fare.estimate,
      expectedAmountDue: isExact ? payableOn(fare.estimate, choices.promo) : undefined,
    });

  return (
    <ConfirmFrame
      trip={trip}
      route={quote.data}
      messages={
        <>
          <BookingRefusal action={schedule} onRetry={confirm} />
          {hasTwin && <Notice text={t('confirm.twin')} action={{ title: t('confirm.seeTrips'), onPress: showTrips }} />}
        </>
      }
      button={
        <Button
          title={t('confirm.button', { amount: price.payable })}
          busy={busy}
          disabled={!online || choices.promoCheck.checking || quote.isFetching}
          onPress={confirm}
        />
      }
    >
      <ConfirmPart first>
        <CarAndFare
          carClass={fare.carClass}
          title={t(`tripType.${tripType}`)}
          price={price}
          promo={choices.promo}
          note={t(`confirm.fareMode.${tripType === 'rental' ? 'rental' : fareMode}`)}
        />
        <ListRow
          icon={CalendarClock}
          title={formatCityDateTime(scheduledAt, city)}
          subtitle={t('confirm.driverLater')}
        />
      </ConfirmPart>
      <ConfirmPart>
        <TripDetails trip={trip} route={quote.data} tariff={fare.tariff} />
      </ConfirmPart>
      <Checkout choices={choices} price={price} promise={tripType === 'rental' ? 'rental' : fareMode} locked={busy} />
    </ConfirmFrame>
  );
}

/** Confirm, for the ride that the draft plans for later. */
export function ConfirmSchedule() {
  const { t } = useTranslation();
  // A copy, because the draft is cleared on booking while this screen is still sliding away.
  const [draft] = useState(useDraftStore.getState);
  const quote = useQuote(draft);
  const fare = quote.data && fareOfClass(quote.data, draft.carClasses[0]);

  if (fare) return <Terms draft={draft} quote={quote} fare={fare} />;
  return (
    <Screen title={t('confirm.title')}>
      <QueryState query={quote}>{() => <Notice tone="danger" text={t('refusal.PACKAGE_UNAVAILABLE')} />}</QueryState>
    </Screen>
  );
}
