import { FARE_MODES } from '@citycab/core/kinds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { Tick } from '../plan/Tick';

export function FareModePicker({ fare, value, onChange }) {
  const { t } = useTranslation();
  const amounts = { exact: formatMoney(fare.estimate), estimate: formatFareRange(fare.low, fare.high) };

  return (
    <View role="radiogroup" aria-label={t('schedule.fare')} style={styles.options}>
      {FARE_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.option, mode === value && selectedStyle]}
        >
          <Row wrap style={styles.headline}>
            <Row style={styles.name}>
              <Tick round selected={mode === value} />
              <AppText variant="strong">{t(`schedule.fareMode.${mode}`)}</AppText>
            </Row>
            <AppText variant="heading">{amounts[mode]}</AppText>
          </Row>
          <AppText variant="caption" color={colors.textMuted}>
            {t(`schedule.explained.${mode}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  option: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  headline: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
