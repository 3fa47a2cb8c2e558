import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../constants/colors';
import { useConfig } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';
import { notePlanning, resumedPlanning } from './resumePlanning';
import { RideAlerts } from './RideAlerts';
import { RideKeeper } from './RideKeeper';
import { STAGES } from './screens';
import { useBrowser } from './useBrowser';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};
// Without the flex, a long screen on the web would scroll the page and take its bottom bar along.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function stageOf({ token, user }) {
  if (!token) return 'signIn';
  return user.name === null ? 'profileSetup' : 'riding';
}

export function RootNavigator() {
  const { t } = useTranslation();
  const stage = useSessionStore(stageOf);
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
        {Object.entries(STAGES[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {stage === 'riding' && (
        <>
          <RideKeeper />
          <RideAlerts />
        </>
      )}
    </NavigationContainer>
  );
}
