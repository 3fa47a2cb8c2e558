import { NotificationBanner } from '../components/safety/NotificationBanner';
import { SosSheet } from '../components/safety/SosSheet';
import { useRideNotifications } from '../hooks/useRideNotifications';
import { useSosDelivery } from '../hooks/useSosDelivery';

/** What must work over every screen of a signed-in rider: notifications and SOS. */
export function RideAlerts() {
  useRideNotifications();
  useSosDelivery();

  return (
    <>
      <NotificationBanner />
      <SosSheet />
    </>
  );
}
