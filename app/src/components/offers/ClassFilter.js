import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { useLargeText, useNarrowScreen } from '../../hooks/screenRoom';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

// A chip's share of the row follows from its name alone, so that it stays put as its figures change.
const ROOM_FOR_A_FARE = 7;
const ROOM_FOR_A_COUNT = 4;
const shareOf = (name, title) => (name === 'all' ? ROOM_FOR_A_COUNT : Math.max(ROOM_FOR_A_FARE, title.length + 1));

/** A chip for each class asked for, with its number of offers and its lowest fare. */
export const ClassFilter = memo(function ClassFilter({ carClasses, tallies, value, onChange }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const narrow = useNarrowScreen();
  const names = carClasses.length > 1 ? ['all', ...carClasses] : carClasses;

  return (
    <View role="radiogroup" aria-label={t('offers.filter')} style={[styles.chips, largeText && styles.wrapping]}>
      {names.map((name) => {
        const { count, lowestFare } = tallies[name];
        const title = name === 'all' ? t('offers.all') : t(`carClass.${name}`);
        const fare = count > 0 ? formatMoney(lowestFare) : null;
        const selected = name === value || names.length === 1;
        const lines =
          narrow && fare ? [title, `${count} · ${fare}`] : [narrow ? title : `${title} · ${count}`, fare ?? '–'];
        const [upper, lower] = name === 'all' ? [title, count] : lines;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={selected}
            label={`${title}, ${count > 0 ? t('offers.countFrom', { count, fare }) : t('offers.noneYet')}`}
            onPress={() => onChange(name)}
            style={[
              styles.chip,
              largeText ? styles.roomy : { flex: shareOf(name, title) },
              selected && styles.selected,
            ]}
          >
            <AppText variant="label" color={selected ? colors.primaryDark : colors.text} center>
              {upper}
            </AppText>
            <AppText variant="caption" color={colors.textMuted} center>
              {lower}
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
