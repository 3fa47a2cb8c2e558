import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { radius, shadow, size, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { useDialer } from '../../hooks/useDialer';
import { termRows } from '../../utils/tripText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { DetailTable } from '../common/DetailTable';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RouteMap } from '../map/RouteMap';
import { PickupNote } from '../plan/PickupNote';
import { DriverCard } from '../ride/DriverCard';
import { RouteSummary } from '../ride/RouteSummary';
import { SosButton } from '../safety/SosButton';
import { CancelOutcome } from '../trips/CancelOutcome';
import { ReconnectingPill } from './ReconnectingPill';
import { RideActions } from './RideActions';
import { RideStatus } from './RideStatus';
import { RideTerms } from './RideTerms';
import { SilentCab } from './SilentCab';
import { StartPin } from './StartPin';

/** A ride that has a driver: the map, the details under it, and Call and SOS in a bar that never scrolls away. */
export function LiveRide({ booking, isReconnecting, cancelling }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const largeText = useLargeText();
  const dialer = useDialer();
  const { id, status, cityId, pickup, drop, stops, routeLine, placesHidden, startPin, driver } = booking;
  const isBeforePickup = status !== 'on_trip';
  const terms = termRows(booking);

  return (
    <View style={styles.screen}>
      <View style={[styles.map, largeText && styles.smallMap]}>
        <RouteMap
          {...(isBeforePickup ? { pickup } : { pickup, drop, stops, routeLine })}
          bookingId={id}
          cityId={cityId}
          insets={{ top: top + size.target, bottom: radius.xl }}
        />
        <Row style={[styles.overMap, { top: top + space.md }]}>
          <IconButton floating icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
          {isReconnecting && <ReconnectingPill />}
        </Row>
      </View>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={styles.details} tabIndex={0}>
          <CancelOutcome booking={booking} cancelling={cancelling} />
          <RideStatus booking={booking} />
          <SilentCab booking={booking} />
          {placesHidden && <Notice icon={EyeOff} text={t('tracking.hidden')} />}
          {isBeforePickup && startPin && <StartPin booking={booking} />}
          <RideTerms booking={booking} />
          <DriverCard driver={driver} />
          {isBeforePickup && <PickupNote route={booking} />}
          <RideActions booking={booking} cancelling={cancelling} />
          {terms.length > 0 && <DetailTable rows={terms} />}
          {!placesHidden && <RouteSummary trip={booking} />}
        </ScrollView>
      </View>
      <BottomBar>
        {dialer.problem && <Notice tone="danger" text={dialer.problem} />}
        <Row>
          <Button
            variant="success"
            compact={largeText}
            icon={largeText ? undefined : Phone}
            title={t('tracking.callDriver')}
            disabledReason={driver.phoneMasked ? undefined : t('tracking.noNumber')}
            onPress={() => dialer.call(driver.phoneMasked)}
            style={styles.call}
          />
          <SosButton booking={booking} {...(largeText && { compact: true, icon: undefined })} style={styles.sos} />
        </Row>
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 3.5 },
  smallMap: { flex: 2.5 },
  overMap: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 5,
    marginTop: -radius.xl,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  details: { gap: space.md, padding: space.lg },
  call: { flex: 1 },
  sos: { alignSelf: 'stretch' },
});
