import { canCancel, hasDriver } from '@citycab/core/bookingStates.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { LiveRide } from '../../components/tracking/LiveRide';
import { RideWithoutDriver } from '../../components/tracking/RideWithoutDriver';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useIsReconnecting } from '../../hooks/useIsReconnecting';
import { useChange } from '../../store/changes';
import { cancelBooking } from '../../store/resources/bookings';
import { useTrip } from '../../store/resources/trips';

export function TrackingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useTrip(bookingId);
  const booking = query.data;
  const isReconnecting = useIsReconnecting(query.dataUpdatedAt);

  const [isAsking, setAsking] = useState(false);
  const { closeThen, onClosed } = useAfterClose(() => setAsking(false));
  const cancel = useChange(cancelBooking, {
    subject: bookingId,
    onSuccess: () => closeThen(() => navigation.popToTop()),
  });

  const isFocused = useIsFocused();
  // All that is left to learn of a tag undone while the phone was not listening.
  const isTakenAway = query.error?.code === 'NOT_FOUND';
  const isOver = booking?.status === 'completed';
  useEffect(() => {
    if (isOver && isFocused) navigation.replace('Payment', { bookingId });
  }, [isOver, isFocused, navigation, bookingId]);

  function askToCancel() {
    cancel.reset();
    setAsking(true);
  }

  if (!booking || isOver) {
    return (
      <Screen title={t('tracking.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <>
      {hasDriver(booking.status) && !isTakenAway ? (
        <LiveRide booking={booking} isReconnecting={isReconnecting} onCancel={askToCancel} />
      ) : (
        <RideWithoutDriver booking={booking} />
      )}
      <ConfirmDialog
        visible={isAsking && (canCancel(booking.status) || cancel.busy || Boolean(cancel.error))}
        title={t('tracking.cancelTitle')}
        text={t('tracking.cancelText')}
        confirmTitle={t('tracking.cancelConfirm')}
        cancelTitle={t('tracking.keep')}
        danger
        busy={cancel.busy}
        error={cancel.error}
        onConfirm={() => cancel.run(bookingId)}
        onCancel={() => setAsking(false)}
        onClosed={onClosed}
      />
    </>
  );
}
