import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../components/common/Loading';
import { colors } from '../constants/colors';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { ProfileSetupScreen } from '../screens/signIn/ProfileSetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useConfig } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';
import { notePlanning, resumedPlanning } from './resumePlanning';
import { useBrowser } from './useBrowser';
import { useRidingStage } from './useRidingStage';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};
// Without the flex, a long screen on the web would scroll the page and take its bottom bar along.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// The screens of each stage of a rider's session. The first of a stage is where it starts.
const STAGES = {
  signIn: { SignIn: SignInScreen, Code: CodeScreen },
  profileSetup: { ProfileSetup: ProfileSetupScreen },
  riding: { Loading },
};

function stageOf({ token, user }) {
  if (!token) return 'signIn';
  return user.name === null ? 'profileSetup' : 'riding';
}

export function RootNavigator() {
  const { t } = useTranslation();
  const stage = useSessionStore(stageOf);
  const ridingStage = useRidingStage();
  const riding = stage === 'riding' ? ridingStage : null;
  const navigation = useNavigationContainerRef();
  const [initialState] = useState(resumedPlanning);
  useBrowser(navigation);
  // Asked for at the start, because its answer sets the clock that countdowns run on.
  useConfig();

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      onStateChange={notePlanning}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(riding?.RIDING_SCREENS ?? STAGES[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {riding && (
        <>
          <riding.RideKeeper />
          <riding.RideAlerts />
        </>
      )}
    </NavigationContainer>
  );
}
