import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLargeText } from '../../hooks/screenRoom';
import { Notice } from '../common/Notice';
import { Proposal } from './Proposal';

/** Why the offer on Confirm cannot be booked, and the way on: a `proposal`, or else back to the list. */
export function LostOffer({ loss, offer, proposal, promo, onTake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const why = t(`confirm.lost.${loss}`);

  if (!proposal || loss === 'searchOver') {
    const title = t(loss === 'searchOver' ? 'common.continue' : 'confirm.allOffers');
    return <Notice tone="warning" text={why} action={{ title, onPress: () => navigation.goBack() }} />;
  }
  // Large text leaves room for only one of the two, so the proposal then comes first.
  const notice = <Notice tone="warning" text={why} />;
  return (
    <>
      {!largeText && notice}
      <Proposal offer={proposal} lostOffer={offer} promo={promo} onTake={onTake} />
      {largeText && notice}
    </>
  );
}
