import { BusinessProfileScreen } from '../screens/account/BusinessProfileScreen';
import { EmergencyContactsScreen } from '../screens/account/EmergencyContactsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { ProfileSetupScreen } from '../screens/signIn/ProfileSetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TrackingScreen } from '../screens/tracking/TrackingScreen';

export const signInScreens = { SignIn: SignInScreen, Code: CodeScreen };

export const profileSetupScreens = { ProfileSetup: ProfileSetupScreen };

export const accountScreens = {
  Profile: ProfileScreen,
  BusinessProfile: BusinessProfileScreen,
  EmergencyContacts: EmergencyContactsScreen,
  Tracking: TrackingScreen,
};
