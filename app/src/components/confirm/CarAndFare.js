import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { describeClass } from '../../utils/describeOffer';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { CarArt } from '../ride/CarArt';

/** The car, and the amount payable for it: the same figure as on the button. */
export function CarAndFare({ carClass, title, price, promo, note, lost }) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < 356;
  return (
    <Row wrap gap={space.sm}>
      {!narrow && <CarArt carClass={carClass} width={68} />}
      <View style={styles.car}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {describeClass(carClass)}
        </AppText>
      </View>
      <View style={styles.fare}>
        <AppText variant="amount" color={lost ? colors.textMuted : undefined} style={lost && styles.struck}>
          {price.payable}
        </AppText>
        <AppText variant="caption" color={promo && !lost ? colors.successText : colors.textMuted}>
          {promo ? t('confirm.withPromo', promo) : note}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  car: { flexGrow: 1, flexShrink: 1 },
  fare: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
