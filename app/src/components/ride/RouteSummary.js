import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { placeAddress, placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';

/** A booking's or a draft's places, in order, joined by a line. */
export function RouteSummary({ trip: { pickup, stops, drop, placesHidden, status } }) {
  const { t } = useTranslation();
  if (placesHidden)
    return (
      <AppText color={colors.textMuted}>{t(status === 'completed' ? 'trips.neverConfirmed' : 'route.hidden')}</AppText>
    );

  const points = [
    { place: pickup, name: t('route.pickup'), color: colors.primary },
    ...(stops ?? []).map((place, index) => ({
      place,
      name: t('route.stop', { number: index + 1 }),
      color: colors.borderStrong,
    })),
    { place: drop, name: t('route.drop'), color: colors.danger },
  ].filter(({ place }) => place);

  return (
    <View>
      {points.map(({ place, name, color }, index) => {
        const isLast = index === points.length - 1;
        const details = placeAddress(place);
        return (
          <View key={name} style={styles.point}>
            <View style={styles.rail}>
              <View role="img" accessible aria-label={name} style={[styles.dot, { backgroundColor: color }]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <AppText variant="strong">{placeName(place)}</AppText>
              {details ? (
                <AppText variant="caption" color={colors.textMuted}>
                  {details}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginTop: 6, backgroundColor: colors.border },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
