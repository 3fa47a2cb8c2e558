import { fareOfClass, payableOn } from '@citycab/core/fares.js';
import { HOUR_MS } from '@citycab/core/timeUnits.js';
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
import { ConfirmFrame } from '../../components/confirm/ConfirmFrame';
import { useChoices } from '../../hooks/useChoices';
import { useChange } from '../../store/changes';
import { tripOf, useDraftStore } from '../../store/draftStore';
import { useOpenBookings } from '../../store/resources/bookings';
import { useQuote } from '../../store/resources/pricing';
import { scheduleRide } from '../../store/resources/requests';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { describePrice } from '../../utils/describePrice';

function Terms({ draft, trip, quote, fare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCity(quote.data.cityId);
  const choices = useChoices(quote.data);
  const { upcoming } = useOpenBookings();
  const schedule = useChange(scheduleRide, {
    onError(refusal) {
      choices.onRefusal(refusal);
      if (refusal.code === 'FARE_CHANGED') quote.refetch();
    },
  });

  const { scheduledAt, fareMode, tripType } = draft;
  const isExact = fareMode === 'exact';
  const price = describePrice(isExact ? { low: fare.estimate } : fare, choices.promo);
  const promise = tripType === 'rental' ? 'rental' : fareMode;
  const busy = schedule.busy || Boolean(schedule.result);
  const whyNot = choices.whyNot || (quote.isFetching && t('plan.whyNot.pricing'));
  const twin = upcoming.find((other) => Math.abs(Date.parse(other.scheduledAt) - Date.parse(scheduledAt)) < HOUR_MS);

  const confirm = () =>
    schedule.run({
      draftId: draft.id,
      ride: {
        ...trip,
        ...choices.body,
        carClass: fare.carClass,
        fareMode,
        expectedFare: fare.estimate,
        expectedAmountDue: isExact ? payableOn(fare.estimate, choices.promo) : undefined,
      },
    });

  return (
    <ConfirmFrame
      {...{ trip, price, promise, choices }}
      route={quote.data}
      tariff={fare.tariff}
      locked={busy}
      messages={
        <>
          {schedule.unknown ? (
            <Notice tone="warning" text={t('doubt.booking')} />
          ) : (
            <BookingRefusal action={schedule} onRetry={whyNot ? undefined : confirm} onChangeTime={navigation.goBack} />
          )}
          {twin && !busy && (
            <Notice
              text={t('confirm.twin', { time: formatCityDateTime(twin.scheduledAt, city) })}
              action={{ title: t('confirm.seeTrips'), onPress: () => navigation.navigate('Trips') }}
            />
          )}
        </>
      }
      button={
        <Button
          title={t('confirm.button', { amount: price.payable })}
          meaning={`${price.payable} ${choices.payer} ${!busy && twin?.id}`}
          busy={busy}
          disabledReason={whyNot}
          onPress={confirm}
        />
      }
    >
      <CarAndFare
        carClass={fare.carClass}
        title={t(`tripType.${tripType}`)}
        price={price}
        promo={choices.promo}
        note={t(`confirm.fareMode.${promise}`)}
      />
      <ListRow icon={CalendarClock} title={formatCityDateTime(scheduledAt, city)} subtitle={t('confirm.driverLater')} />
    </ConfirmFrame>
  );
}

/** Confirm, for the ride that the draft plans for later. */
export function ConfirmSchedule() {
  const { t } = useTranslation();
  // A copy, because once the ride is booked Home moves the pickup while this screen is still sliding away.
  const [draft] = useState(useDraftStore.getState);
  const trip = { ...tripOf(draft), scheduledAt: draft.scheduledAt };
  const quote = useQuote(trip);
  const fare = quote.data && fareOfClass(quote.data, draft.carClasses[0]);

  if (fare) return <Terms {...{ draft, trip, quote, fare }} />;
  return (
    <Screen title={t('confirm.title')}>
      <QueryState query={quote}>{() => <Notice tone="danger" text={t('refusal.CLASS_UNAVAILABLE')} />}</QueryState>
    </Screen>
  );
}
