import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

// Fixed shares of the row, so that a chip stays put as its figures change.
const SHARES = { all: 4, hatchback: 10, sedan: 7.2, suv: 7 };

/** A chip for each class asked for, with its number of offers and its lowest fare. */
export const ClassFilter = memo(function ClassFilter({ carClasses, tallies, value, onChange }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const names = carClasses.length > 1 ? ['all', ...carClasses] : carClasses;

  return (
    <View role="radiogroup" aria-label={t('offers.filter')} style={[styles.chips, largeText && styles.wrapping]}>
      {names.map((name) => {
        const { count, lowestFare } = tallies[name];
        const title = name === 'all' ? t('offers.all') : t(`carClass.${name}`);
        const fare = count > 0 ? formatMoney(lowestFare) : null;
        const selected = name === value || names.length === 1;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={selected}
            label={`${title}, ${count > 0 ? t('offers.countFrom', { count, fare }) : t('offers.noneYet')}`}
            onPress={() => onChange(name)}
            style={[styles.chip, largeText ? styles.roomy : { flex: SHARES[name] }, selected && styles.selected]}
          >
            <AppText variant="label" color={selected ? colors.primaryDark : colors.text} center>
              {name === 'all' ? title : `${title} · ${count}`}
            </AppText>
            <AppText variant="caption" color={colors.textMuted} center>
              {name === 'all' ? count : (fare ?? '–')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  roomy: { flexGrow: 1, paddingHorizontal: space.sm },
  selected: selectedStyle,
});
