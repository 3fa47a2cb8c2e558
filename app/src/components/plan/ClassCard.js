import { SEATS } from '@citycab/core/carClasses.js';
import { isPackage } from '@citycab/core/fares.js';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { useLargeText, useNarrowScreen } from '../../hooks/screenRoom';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { CarArt } from '../ride/CarArt';
import { Tick } from './Tick';

const FOUR_DIGITS = 100_000;
const ROOM_FOR_LONG_FARES = 350;

const inRupees = (round, paise) => round(paise / 100) * 100;

// Whole rupees read faster. Rounded outwards, the range still holds every offer; the details have it to the paisa.
function priceOf({ estimate, low, high, tariff }, t) {
  if (isPackage(tariff)) {
    const rates = { perKm: formatMoney(tariff.extraKm), perHour: formatMoney(tariff.extraHour) };
    return { amount: formatMoney(estimate), terms: t('rental.extras', rates) };
  }
  return {
    amount: `~${formatMoney(inRupees(Math.round, estimate))}`,
    terms: formatFareRange(inRupees(Math.floor, low), inRupees(Math.ceil, high)),
  };
}

/** A class with its estimate and range: one of several to tick, or if `single` the one to choose. */
export function ClassCard({ fare, dearest, selected, single, onPress, onDetails }) {
  const { t } = useTranslation();
  // Decided by the dearest fare on the screen, so that all the cards keep one layout.
  const isLong = dearest >= FOUR_DIGITS;
  const isCramped = useWindowDimensions().width < ROOM_FOR_LONG_FARES && isLong;
  const isStacked = useLargeText() || isCramped;
  const isNarrow = useNarrowScreen() && !isStacked;
  const name = t(`carClass.${fare.carClass}`);
  const seats = t('common.seats', { count: SEATS[fare.carClass] });
  const { amount, terms } = priceOf(fare, t);

  return (
    <View style={[styles.card, selected && selectedStyle]}>
      <Touchable
        role={single ? 'radio' : 'checkbox'}
        aria-checked={selected}
        label={[name, amount, seats, terms].join(', ')}
        onPress={onPress}
        style={[styles.choice, isStacked && styles.stacked]}
      >
        <View style={isNarrow ? styles.narrowPicture : styles.picture}>
          <Tick selected={selected} round={single} />
          <CarArt carClass={fare.carClass} width={isNarrow ? 56 : 76} />
        </View>
        <View style={!isStacked && styles.beside}>
          <View style={styles.line}>
            <AppText variant="strong">{name}</AppText>
            <AppText
              variant={isNarrow || isLong ? 'heading' : 'amount'}
              color={selected ? colors.primaryDark : colors.text}
            >
              {amount}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="caption" color={colors.textMuted}>
              {seats}
            </AppText>
            <AppText variant="caption" color={colors.textMuted}>
              {terms}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Info}
        color={colors.textMuted}
        label={t('plan.fareDetails', { carClass: name })}
        onPress={onDetails}
        style={isStacked && styles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius.lg, borderWidth: 2, borderColor: colors.border },
  choice: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingRight: space.md },
  corner: { position: 'absolute', top: 0, right: 0 },
  picture: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  narrowPicture: { gap: 2 },
  beside: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
});
