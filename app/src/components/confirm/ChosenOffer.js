import { formatPlate } from '@citycab/core/plate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { DriverRecord } from '../offers/DriverRecord';
import { DriverPhoto } from '../ride/DriverPhoto';
import { RatingBadge } from '../ride/RatingBadge';
import { CarAndFare } from './CarAndFare';

export function ChosenOffer({ offer, ...fare }) {
  const { t } = useTranslation();
  return (
    <>
      <CarAndFare carClass={offer.carClass} title={offer.carModel} {...fare} />
      <Row gap={space.md} style={styles.driver}>
        <DriverPhoto photoUrl={offer.photoUrl} name={offer.driverName} size={44} />
        <View style={styles.words}>
          <Row wrap>
            <AppText variant="strong">{offer.driverName}</AppText>
            <RatingBadge rating={offer.driverRating} />
          </Row>
          <AppText variant="caption" color={colors.textMuted}>
            {t('offers.away', { count: offer.etaMin })} · {formatPlate(offer.plate).replaceAll(' ', '\u00a0')}
          </AppText>
          <DriverRecord record={offer.driverRecord} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ driver: { marginTop: space.xs }, words: { flex: 1, gap: 2 } });
