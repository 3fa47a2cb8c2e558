import { PaymentScreen } from '../screens/payments/PaymentScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { PromosScreen } from '../screens/payments/PromosScreen';
import { RateTripScreen } from '../screens/trips/RateTripScreen';
import { TagRideScreen } from '../screens/trips/TagRideScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

export const paymentScreens = {
  Payment: PaymentScreen,
  Payments: PaymentsScreen,
  Promos: PromosScreen,
  RateTrip: RateTripScreen,
  TagRide: TagRideScreen,
  TripDetail: TripDetailScreen,
  Trips: TripsScreen,
};
