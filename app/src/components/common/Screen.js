import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { BottomBar } from './BottomBar';
import { OfflineNotice } from './OfflineNotice';
import { ScreenHeader } from './ScreenHeader';

/** The frame of a screen: header, offline notice, a body clear of the keyboard and system bars, and a bottom bar. */
export function Screen({ footer, scroll = true, padded = true, refreshControl, children, ...header }) {
  const insets = useSafeAreaInsets();
  const body = [padded && styles.padded, !footer && { paddingBottom: insets.bottom + (padded ? space.lg : 0) }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        {header.title ? <ScreenHeader {...header} /> : null}
        <OfflineNotice />
      </View>
      {scroll ? (
        <ScrollView
          contentContainerStyle={[styles.scrolled, body]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixed, body]}>{children}</View>
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  scrolled: { flexGrow: 1 },
  fixed: { flex: 1 },
  padded: { padding: space.lg, gap: space.lg },
});
