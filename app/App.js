import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/common/CrashGuard';
import { colors } from './src/constants/colors';
import { size } from './src/constants/layout';
import { GestureRoot } from './src/lib/GestureRoot';
import { queryClient } from './src/lib/queryClient';
import { hideSplash } from './src/lib/splash';
import { loadTypeface } from './src/lib/typeface';
import { RootNavigator } from './src/navigation/RootNavigator';
import { loadRidingStage } from './src/navigation/useRidingStage';
import { watchConnection } from './src/store/connectionStore';
import { restoreSession } from './src/store/sessionStore';

export default function App() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Without its typeface the app is drawn in the system's.
    const loading = [restoreSession({ beforeResuming: loadRidingStage }), loadTypeface().catch(console.warn)];
    Promise.all(loading).finally(() => setReady(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <GestureRoot style={styles.page}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <CrashGuard>{ready && <RootNavigator />}</CrashGuard>
          </QueryClientProvider>
        </SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden', backgroundColor: colors.background },
});
