import { formatPlate } from '@citycab/core/plate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { CarArt } from './CarArt';
import { DriverPhoto } from './DriverPhoto';
import { RatingBadge } from './RatingBadge';

/** Who is driving and in what, with the plate large enough to check against a passing cab. */
export function DriverCard({ driver: { name, photoUrl, rating, carModel, carClass, plate } }) {
  const { t } = useTranslation();
  const hasRoomForCar = useWindowDimensions().width / useTextScale() >= 360;

  return (
    <View style={styles.card}>
      <Row gap={space.md}>
        <DriverPhoto photoUrl={photoUrl} name={name} />
        <View style={styles.person}>
          <AppText variant="heading">{name}</AppText>
          <RatingBadge rating={rating} />
        </View>
        {hasRoomForCar && <CarArt carClass={carClass} width={84} />}
      </Row>
      <Row style={styles.car}>
        <View style={styles.model}>
          <AppText variant="strong">{carModel}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {t(`carClass.${carClass}`)}
          </AppText>
        </View>
        <AppText variant="heading" style={styles.plate}>
          {formatPlate(plate)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  person: { flex: 1, gap: space.xs },
  car: {
    // Where they do not fit side by side, the plate comes first.
    flexWrap: 'wrap-reverse',
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  model: { flexGrow: 1, flexShrink: 1 },
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.warningTint,
  },
});
