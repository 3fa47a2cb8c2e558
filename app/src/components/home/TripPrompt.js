import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RouteDot } from '../places/RouteBox';

/** The pickup, and under it the large pill that starts a trip. */
export function TripPrompt({ pickup, tripType, disabled, onEditPickup, onStart }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const Icon = tripType === 'rental' ? Timer : Search;

  return (
    <View style={styles.prompt}>
      <Touchable
        label={pickup ? t('places.change', { field: t('places.field.pickup'), place: placeName(pickup) }) : undefined}
        onPress={onEditPickup}
        style={styles.pickup}
      >
        <View style={styles.mark}>
          <RouteDot field="pickup" />
        </View>
        <AppText color={pickup ? colors.text : colors.textMuted} style={styles.wide}>
          {placeName(pickup) ?? t('home.typePickup')}
        </AppText>
        <Pencil size={16} color={colors.primary} />
      </Touchable>
      <Touchable disabled={disabled} onPress={onStart} style={styles.pill}>
        <Icon size={24} color={disabled ? colors.textMuted : colors.primary} />
        <AppText
          variant={isLarge ? 'heading' : 'title'}
          color={disabled ? colors.textMuted : colors.text}
          style={styles.wide}
        >
          {t(`home.prompt.${tripType}`)}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: -space.sm },
  pickup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  mark: { width: 24, alignItems: 'center' },
  wide: { flex: 1 },
  pill: {
    minHeight: size.button + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.xxl,
    backgroundColor: colors.fill,
  },
});
