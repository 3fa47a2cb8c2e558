import { BusinessProfileScreen } from '../screens/account/BusinessProfileScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EmergencyContactsScreen } from '../screens/account/EmergencyContactsScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SavedPlacesScreen } from '../screens/account/SavedPlacesScreen';
import { BookForMeScreen } from '../screens/booking/BookForMeScreen';
import { ConfirmScreen } from '../screens/booking/ConfirmScreen';
import { OffersScreen } from '../screens/booking/OffersScreen';
import { PaymentScreen } from '../screens/payments/PaymentScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { PromosScreen } from '../screens/payments/PromosScreen';
import { ChooseClassScreen } from '../screens/planning/ChooseClassScreen';
import { HomeScreen } from '../screens/planning/HomeScreen';
import { OutstationSetupScreen } from '../screens/planning/OutstationSetupScreen';
import { PickOnMapScreen } from '../screens/planning/PickOnMapScreen';
import { PlaceSearchScreen } from '../screens/planning/PlaceSearchScreen';
import { RentalSetupScreen } from '../screens/planning/RentalSetupScreen';
import { ScheduleScreen } from '../screens/planning/ScheduleScreen';
import { ChangeRouteScreen } from '../screens/tracking/ChangeRouteScreen';
import { TrackingScreen } from '../screens/tracking/TrackingScreen';
import { RateTripScreen } from '../screens/trips/RateTripScreen';
import { ReportProblemScreen } from '../screens/trips/ReportProblemScreen';
import { TagRideScreen } from '../screens/trips/TagRideScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

/** Every screen of a signed-in rider, who starts on the first. */
export const RIDING_SCREENS = {
  Home: HomeScreen,
  PlaceSearch: PlaceSearchScreen,
  PickOnMap: PickOnMapScreen,
  ChooseClass: ChooseClassScreen,
  RentalSetup: RentalSetupScreen,
  OutstationSetup: OutstationSetupScreen,
  Schedule: ScheduleScreen,
  Offers: OffersScreen,
  BookForMe: BookForMeScreen,
  Confirm: ConfirmScreen,
  Tracking: TrackingScreen,
  ChangeRoute: ChangeRouteScreen,
  Payment: PaymentScreen,
  RateTrip: RateTripScreen,
  Trips: TripsScreen,
  TripDetail: TripDetailScreen,
  ReportProblem: ReportProblemScreen,
  TagRide: TagRideScreen,
  Payments: PaymentsScreen,
  Promos: PromosScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  Help: HelpScreen,
  SavedPlaces: SavedPlacesScreen,
  BusinessProfile: BusinessProfileScreen,
  EmergencyContacts: EmergencyContactsScreen,
};
