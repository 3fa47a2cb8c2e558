import { ChooseClassScreen } from '../screens/planning/ChooseClassScreen';
import { HomeScreen } from '../screens/planning/HomeScreen';
import { OutstationSetupScreen } from '../screens/planning/OutstationSetupScreen';
import { PickOnMapScreen } from '../screens/planning/PickOnMapScreen';
import { PlaceSearchScreen } from '../screens/planning/PlaceSearchScreen';
import { RentalSetupScreen } from '../screens/planning/RentalSetupScreen';
import { ScheduleScreen } from '../screens/planning/ScheduleScreen';

export const planningScreens = {
  Home: HomeScreen,
  PlaceSearch: PlaceSearchScreen,
  PickOnMap: PickOnMapScreen,
  ChooseClass: ChooseClassScreen,
  RentalSetup: RentalSetupScreen,
  OutstationSetup: OutstationSetupScreen,
  Schedule: ScheduleScreen,
};
