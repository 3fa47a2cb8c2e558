import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function StartPin({ booking: { startPin, passenger } }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.box}>
      <AppText variant="label" color={colors.primaryDark} style={styles.how}>
        {passenger ? t('tracking.pinForPassenger', { name: passenger.name }) : t('tracking.pin')}
      </AppText>
      <AppText variant="amount" color={colors.primaryDark} testID="start-pin" style={styles.digits}>
        {startPin}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
  how: { flex: 1 },
  digits: { flexShrink: 0, letterSpacing: 4 },
});
