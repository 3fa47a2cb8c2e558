import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { describeClass } from '../../utils/describeOffer';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { CarArt } from '../ride/CarArt';

export function CarAndFare({ carClass, title, amount, note, lost }) {
  return (
    <Row wrap gap={space.sm}>
      <CarArt carClass={carClass} width={68} />
      <View style={styles.car}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {describeClass(carClass)}
        </AppText>
      </View>
      <View style={styles.fare}>
        <AppText variant="amount" color={lost ? colors.textMuted : undefined} style={lost && styles.struck}>
          {amount}
        </AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {note}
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
