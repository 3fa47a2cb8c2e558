import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { useWayToPay } from '../../hooks/useWayToPay';
import { fareName, tripFareText } from '../../utils/tripText';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** The fare, and how and by whom it will be paid. */
export function RideTerms({ booking }) {
  const { t } = useTranslation();
  const wayToPay = useWayToPay(booking);
  const fare = tripFareText(booking);

  return (
    <Row wrap style={styles.terms}>
      <View style={styles.words}>
        <AppText variant="strong">{fareName(booking)}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {wayToPay}
        </AppText>
      </View>
      <AppText variant={fare ? 'amount' : 'strong'}>{fare ?? t('tracking.byMeter')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  terms: { justifyContent: 'space-between' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
