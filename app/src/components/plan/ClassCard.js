import { SEATS } from '@citycab/core/carClasses.js';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/useLargeText';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { CarArt } from '../ride/CarArt';
import { Tick } from './Tick';

const NARROW = 360;

// Whole rupees read faster. Rounded outwards, the range still holds every offer; the details have it to the paisa.
const rangeOf = ({ low, high }) =>
  low === high ? formatMoney(low) : formatFareRange(Math.floor(low / 100) * 100, Math.ceil(high / 100) * 100);

/** A class with its fare range: one of several to tick, or if `single` the one to choose. */
export function ClassCard({ fare, selected, single, onPress, onDetails }) {
  const { t } = useTranslation();
  const isStacked = useLargeText();
  const isNarrow = useWindowDimensions().width < NARROW;
  const { carClass, tariff } = fare;
  const name = t(`carClass.${carClass}`);
  const seats = t('common.seats', { count: SEATS[carClass] });
  const extras =
    tariff.includedKm !== undefined &&
    t('rental.extras', { perKm: formatMoney(tariff.extraKm), perHour: formatMoney(tariff.extraHour) });

  return (
    <View style={[styles.card, selected && selectedStyle]}>
      <Touchable
        role={single ? 'radio' : 'checkbox'}
        aria-checked={selected}
        label={[name, seats, rangeOf(fare), extras].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.choice, isStacked && styles.stacked]}
      >
        <View style={styles.picture}>
          <Tick selected={selected} round={single} />
          <CarArt carClass={carClass} width={isNarrow ? 64 : 76} />
        </View>
        <View style={[styles.words, !isStacked && styles.beside]}>
          <View style={styles.name}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption" color={colors.textMuted}>
              {seats}
            </AppText>
          </View>
          <AppText variant="heading" color={selected ? colors.primaryDark : colors.text}>
            {rangeOf(fare)}
          </AppText>
          {extras && (
            <AppText variant="caption" color={colors.textMuted} style={styles.extras}>
              {extras}
            </AppText>
          )}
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
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  beside: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
  extras: { width: '100%' },
});
