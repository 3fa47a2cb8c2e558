import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/common/CrashGuard';
import { colors } from './src/constants/colors';
import { size } from './src/constants/layout';
import { FONT_FILES } from './src/constants/typography';
import { queryClient } from './src/lib/queryClient';
import { RootNavigator } from './src/navigation/RootNavigator';
import { watchConnection } from './src/store/connectionStore';
import { restoreSession } from './src/store/sessionStore';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    restoreSession().finally(() => setRestored(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <CrashGuard>{ready && <RootNavigator />}</CrashGuard>
          </QueryClientProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden', backgroundColor: colors.background },
});
