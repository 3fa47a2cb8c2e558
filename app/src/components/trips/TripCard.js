import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useWayToPay } from '../../hooks/useWayToPay';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { describePackage, tripFareText, tripKindText, tripTime } from '../../utils/tripText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { RouteSummary } from '../ride/RouteSummary';
import { TripStatus } from './TripStatus';

const nameOnly = (place) => place && { label: place.label };

export function TripCard({ booking, onPress }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const { status, pickup, drop, placesHidden, carClass, stillDue, reservedDriver } = booking;
  const fare = tripFareText(booking);
  const isSpokenFor = fare !== null || status === 'on_trip';
  const rental = describePackage(booking);
  const wayToPay = useWayToPay(booking);
  const facts = [tripKindText(booking), carClass && t(`carClass.${carClass}`), isSpokenFor && !stillDue && wayToPay];

  return (
    <Touchable testID="trip" onPress={onPress}>
      <Card>
        <Row wrap style={styles.apart}>
          <AppText variant="label">{formatCityDateTime(tripTime(booking), city)}</AppText>
          <TripStatus booking={booking} />
        </Row>
        <RouteSummary trip={{ pickup: nameOnly(pickup), drop: nameOnly(drop), placesHidden, status }} />
        {rental && <AppText variant="label">{[rental.name, rental.extras].filter(Boolean).join(' · ')}</AppText>}
        {status === 'confirmed' && reservedDriver && (
          <AppText variant="label" color={colors.successText}>
            {t('trips.promised', { name: reservedDriver.name })}
          </AppText>
        )}
        <Row wrap style={[styles.apart, styles.foot]}>
          <AppText variant="caption" color={colors.textMuted}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {fare && <AppText variant="heading">{fare}</AppText>}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
