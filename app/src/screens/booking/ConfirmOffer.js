import { fareOfClass, payableOn } from '@citycab/core/fares.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Loading } from '../../components/common/Loading';
import { Notice } from '../../components/common/Notice';
import { BookingRefusal } from '../../components/confirm/BookingRefusal';
import { Checkout } from '../../components/confirm/Checkout';
import { ChosenOffer } from '../../components/confirm/ChosenOffer';
import { ConfirmFrame } from '../../components/confirm/ConfirmFrame';
import { ConfirmPart } from '../../components/confirm/ConfirmPart';
import { Proposal } from '../../components/confirm/Proposal';
import { TripDetails } from '../../components/confirm/TripDetails';
import { OfferCountdown } from '../../components/offers/OfferCountdown';
import { useLargeText } from '../../hooks/screenRoom';
import { useChoices } from '../../hooks/useChoices';
import { useChosenOffer } from '../../hooks/useChosenOffer';
import { useSearch } from '../../hooks/useSearch';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { acceptOffer, isOfferLost } from '../../store/resources/requests';
import { compareWithEstimate } from '../../utils/describeOffer';
import { describePrice } from '../../utils/describePrice';

function Terms({ booking, phase, offer, lost, proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const largeText = useLargeText();
  const choices = useChoices(booking.cityId);
  const accept = useChange(acceptOffer, {
    subject: booking.id,
    onError: ({ code }) =>
      choices.promo && ['PROMO_INVALID', 'FARE_CHANGED'].includes(code) && choices.promoCheck.recheck(),
  });

  const { promo } = choices;
  const classFare = fareOfClass(booking, offer.carClass);
  // Booked with another offer, on another phone: the list under this screen moves on to that ride.
  if (!classFare) return <Loading />;

  const price = describePrice({ low: offer.fare }, promo);
  const busy = accept.busy || phase === 'booked';
  const loss = busy ? null : phase === 'over' ? 'searchOver' : lost;
  const confirm = () =>
    accept.run({ offer, choices: { ...choices.body, expectedAmountDue: payableOn(offer.fare, promo) } });

  function take({ id }) {
    accept.reset();
    navigation.setParams({ offerId: id });
  }

  function messages() {
    if (!loss) {
      return (
        <>
          {!isOfferLost(accept.error) && <BookingRefusal action={accept} onRetry={confirm} />}
          <OfferCountdown wide offer={offer} t={t} />
        </>
      );
    }
    const why = t(`confirm.lost.${loss}`);
    if (!proposal || phase !== 'open') {
      const title = t(phase === 'open' ? 'confirm.allOffers' : 'common.continue');
      return <Notice tone="warning" text={why} action={{ title, onPress: () => navigation.goBack() }} />;
    }
    // Large text leaves room for only one of the two, so the proposal then comes first.
    const notice = <Notice tone="warning" text={why} />;
    return (
      <>
        {!largeText && notice}
        <Proposal offer={proposal} lostOffer={offer} promo={promo} onTake={take} />
        {largeText && notice}
      </>
    );
  }

  return (
    <ConfirmFrame
      trip={booking}
      route={booking}
      messages={messages()}
      button={
        <Button
          title={loss ? t('confirm.expired') : t('confirm.button', { amount: price.payable })}
          busy={busy}
          disabled={Boolean(loss) || !online || choices.promoCheck.checking}
          onPress={confirm}
        />
      }
    >
      <ConfirmPart first>
        <ChosenOffer
          offer={offer}
          price={price}
          promo={promo}
          note={compareWithEstimate(offer.fare, classFare).text}
          lost={Boolean(loss)}
        />
      </ConfirmPart>
      <ConfirmPart>
        <TripDetails trip={booking} route={booking} tariff={classFare.tariff} />
      </ConfirmPart>
      <Checkout
        choices={choices}
        price={price}
        promise={booking.tripType === 'rental' ? 'rental' : 'exact'}
        locked={busy}
      />
    </ConfirmFrame>
  );
}

/** Confirm, for an offer picked from the list. */
export function ConfirmOffer({ bookingId, offerId }) {
  const navigation = useNavigation();
  const { booking, phase } = useSearch(bookingId);
  const chosen = useChosenOffer(bookingId, offerId);
  const isKnown = Boolean(booking && chosen.offer);

  useEffect(() => {
    if (!isKnown && navigation.isFocused()) navigation.goBack();
  }, [isKnown, navigation]);

  return isKnown ? <Terms booking={booking} phase={phase} {...chosen} /> : null;
}
