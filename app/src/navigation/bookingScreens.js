import { ConfirmScreen } from '../screens/booking/ConfirmScreen';
import { OffersScreen } from '../screens/booking/OffersScreen';

export const bookingScreens = { Offers: OffersScreen, Confirm: ConfirmScreen };
