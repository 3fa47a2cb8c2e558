import { fareOfClass, payableOn } from '@citycab/core/fares.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Loading } from '../../components/common/Loading';
import { Notice } from '../../components/common/Notice';
import { BookingRefusal } from '../../components/confirm/BookingRefusal';
import { ChosenOffer } from '../../components/confirm/ChosenOffer';
import { ConfirmFrame } from '../../components/confirm/ConfirmFrame';
import { LostOffer } from '../../components/confirm/LostOffer';
import { OfferCountdown } from '../../components/offers/OfferCountdown';
import { useChoices } from '../../hooks/useChoices';
import { useChosenOffer } from '../../hooks/useChosenOffer';
import { useSearch } from '../../hooks/useSearch';
import { useChange } from '../../store/changes';
import { acceptOffer, isOfferLost } from '../../store/resources/requests';
import { compareWithEstimate } from '../../utils/describeOffer';
import { describePrice } from '../../utils/describePrice';

function Terms({ booking, phase, offer, lost, proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = useChoices(booking);
  const accept = useChange(acceptOffer, { subject: booking.id, onError: choices.onRefusal });
  const { promo, choose } = choices;
  useEffect(() => {
    choose({ favouredClass: offer.carClass });
  }, [choose, offer.carClass]);

  const classFare = fareOfClass(booking, offer.carClass);
  // Booked with another offer, on another phone: the list under this screen moves on to that ride.
  if (!classFare) return <Loading />;

  const price = describePrice({ low: offer.fare }, promo);
  const busy = accept.busy || phase === 'booked' || phase === 'unknown';
  const loss = busy ? null : phase === 'over' ? 'searchOver' : lost;

  function confirm() {
    const { id, rideRequestId, driverId, expiresAtMs } = offer;
    accept.run({
      offer: { id, rideRequestId, driverId, expiresAtMs },
      choices: { ...choices.body, expectedAmountDue: payableOn(offer.fare, promo) },
    });
  }

  function take({ id }) {
    accept.reset();
    navigation.setParams({ offerId: id });
  }

  function messages() {
    if (loss) return <LostOffer {...{ loss, offer, proposal, promo }} onTake={take} />;
    if (phase === 'unknown') return <Notice tone="warning" text={t('doubt.booking')} />;
    return (
      <>
        {isOfferLost(accept.error) ? (
          <Notice text={t('confirm.renewedAtTap')} />
        ) : (
          <BookingRefusal action={accept} onRetry={choices.whyNot ? undefined : confirm} />
        )}
        {!busy && <OfferCountdown wide offer={offer} t={t} />}
      </>
    );
  }

  return (
    <ConfirmFrame
      trip={booking}
      route={booking}
      tariff={classFare.tariff}
      price={price}
      promise={booking.tripType === 'rental' ? 'rental' : 'exact'}
      choices={choices}
      offer={offer}
      locked={busy}
      messages={messages()}
      button={
        <Button
          title={loss ? t('confirm.expired') : t('confirm.button', { amount: price.payable })}
          meaning={`${offer.driverId} ${price.payable} ${choices.payer}`}
          busy={busy}
          disabled={Boolean(loss)}
          disabledReason={!loss && choices.whyNot}
          onPress={confirm}
        />
      }
    >
      <ChosenOffer
        offer={offer}
        price={price}
        promo={promo}
        note={compareWithEstimate(offer.fare, classFare).text}
        lost={Boolean(loss)}
      />
    </ConfirmFrame>
  );
}

/** Confirm, for an offer picked from the list. */
export function ConfirmOffer({ bookingId, offerId }) {
  const navigation = useNavigation();
  const { booking, phase } = useSearch(bookingId);
  const accept = useChange(acceptOffer, { subject: bookingId });
  // A rider who goes back and picks another while one is being booked is shown the one that is being booked.
  const chosen = useChosenOffer(bookingId, accept.busy ? accept.variables.offer.id : offerId);
  const isKnown = Boolean(booking && chosen.offer);

  useEffect(() => {
    if (!isKnown && navigation.isFocused()) navigation.goBack();
  }, [isKnown, navigation]);

  return isKnown ? <Terms booking={booking} phase={phase} {...chosen} /> : null;
}
