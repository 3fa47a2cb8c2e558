import { hasDriver } from '@citycab/core/bookingStates.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { DetachedTrip } from '../../components/tagging/DetachedTrip';
import { LiveRide } from '../../components/tracking/LiveRide';
import { RideWithoutDriver } from '../../components/tracking/RideWithoutDriver';
import { CancelSheet } from '../../components/trips/CancelSheet';
import { useCancelling } from '../../hooks/useCancelling';
import { useIsReconnecting } from '../../hooks/useIsReconnecting';
import { useTrip } from '../../store/resources/trips';

const screenAfter = ({ status, leftAt } = {}) => (status === 'completed' ? 'Payment' : leftAt && 'TripDetail');

export function TrackingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useTrip(bookingId);
  const booking = query.data;
  const isReconnecting = useIsReconnecting(query.dataUpdatedAt);
  const cancelling = useCancelling(bookingId);

  const isFocused = useIsFocused();
  const next = screenAfter(booking);
  useEffect(() => {
    if (next && isFocused) navigation.replace(next, { bookingId });
  }, [next, isFocused, navigation, bookingId]);

  if (query.detached) return <DetachedTrip title={t('tracking.title')} reason={query.detached} />;
  if (!booking || next) {
    return (
      <Screen title={t('tracking.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <>
      {hasDriver(booking.status) ? (
        <LiveRide booking={booking} isReconnecting={isReconnecting} cancelling={cancelling} />
      ) : (
        <RideWithoutDriver booking={booking} />
      )}
      <CancelSheet
        booking={booking}
        cancelling={cancelling}
        title={t('tracking.cancelTitle')}
        text={t(hasDriver(booking.status) ? 'tracking.cancelText' : 'tracking.noCharge')}
        confirmTitle={t('tracking.cancelConfirm')}
        cancelTitle={t('tracking.keep')}
        onClosed={() => booking.cancelledBy === 'rider' && navigation.popToTop()}
      />
    </>
  );
}
