import { bestWithin } from '@citycab/core/offerOrder.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { BookingRefusal } from '../../components/confirm/BookingRefusal';
import { Choices } from '../../components/confirm/Choices';
import { LimitField } from '../../components/offers/LimitField';
import { SearchCountdown } from '../../components/offers/SearchCountdown';
import { colors } from '../../constants/colors';
import { useAutoAcceptLimits } from '../../hooks/useAutoAcceptLimits';
import { useChoices } from '../../hooks/useChoices';
import { useSearch } from '../../hooks/useSearch';
import { useChange } from '../../store/changes';
import { offersIn, useOffersStore } from '../../store/offersStore';
import { startAutoAccept } from '../../store/resources/autoAccept';
import { describeSearch } from '../../utils/describeOffer';
import { formatMoney } from '../../utils/format';

function BestFit({ bookingId, limits }) {
  const { t } = useTranslation();
  const liveOffers = (state) => Object.values(offersIn(state, bookingId)).filter(({ gone }) => !gone);
  const best = useOffersStore((state) => bestWithin(liveOffers(state), limits));

  return (
    <AppText variant="label" color={best ? colors.successText : colors.textMuted} center>
      {best
        ? t('autoAccept.fitsNow', {
            car: best.carModel,
            fare: formatMoney(best.fare),
            away: t('offers.away', { count: best.etaMin }),
          })
        : t('autoAccept.noneFits')}
    </AppText>
  );
}

function BookForMe({ booking, onDone }) {
  const { t } = useTranslation();
  const { fare, wait, limits } = useAutoAcceptLimits(booking);
  const choices = useChoices(booking);
  const start = useChange(startAutoAccept, { subject: booking.id, onSuccess: onDone, onError: choices.onRefusal });
  const title = limits ? t('autoAccept.start', { fare: formatMoney(limits.maxFare) }) : t('autoAccept.title');
  const classes = booking.carClasses.map((name) => t(`carClass.${name}`)).join(', ');

  return (
    <Screen
      title={t('autoAccept.title')}
      subtitle={describeSearch(booking)}
      right={<SearchCountdown until={booking.searchExpiresAt} />}
      footer={
        <>
          <BookingRefusal action={start} />
          {limits && !start.error && <BestFit bookingId={booking.id} limits={limits} />}
          <Button
            title={title}
            meaning={title}
            busy={start.busy}
            disabledReason={limits ? choices.whyNot : t('autoAccept.checkLimits')}
            onPress={() => start.run({ bookingId: booking.id, terms: { ...limits, ...choices.body } })}
          />
        </>
      }
    >
      <Card>
        <AppText color={colors.textMuted}>{t('autoAccept.how', { classes })}</AppText>
        <LimitField
          label={t('autoAccept.topFare')}
          limit={fare}
          hint={choices.promo && t('autoAccept.beforeDiscount')}
          disabled={start.busy}
        />
        <LimitField label={t('autoAccept.longestWait')} limit={wait} disabled={start.busy} />
        <Choices choices={choices} locked={start.busy} />
      </Card>
    </Screen>
  );
}

/** Sets the limits within which the server books by itself. The list under it shows whatever comes of the search. */
export function BookForMeScreen({ route, navigation }) {
  const { booking, phase } = useSearch(route.params.bookingId);
  const leave = () => navigation.isFocused() && navigation.goBack();

  useEffect(() => {
    if (phase === 'over' || phase === 'unknown') leave();
  });

  return booking ? <BookForMe booking={booking} onDone={leave} /> : null;
}
