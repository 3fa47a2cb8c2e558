import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../constants/colors';
import { describeTrade } from '../../utils/describeOffer';
import { AppText } from '../common/AppText';

/** The cheapest offer in view. It is a context so that a new one redraws a line of each card, and no more. */
export const CheapestOffer = createContext(null);

export function OfferTrade({ offer, style }) {
  const cheapest = useContext(CheapestOffer);
  if (offer.gone || !cheapest || cheapest.id === offer.id) return null;
  const { cost, gain } = describeTrade(cheapest, offer);

  return (
    <AppText variant="caption" color={colors.textMuted} style={style}>
      {gain ? `${cost} · ` : cost}
      {gain && <Text style={styles.gain}>{gain}</Text>}
    </AppText>
  );
}

const styles = StyleSheet.create({ gain: { color: colors.successText } });
