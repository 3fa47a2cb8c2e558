import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { radius, shadow, size, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { IconButton } from '../common/IconButton';
import { OfflineNotice } from '../common/OfflineNotice';

const SHEET_OVERLAP = radius.xl;
const LEAST_MAP_SHARE = 0.19;

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton floating icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/**
 * A full-bleed map under a floating button and title, and a sheet that takes the room it needs and then scrolls.
 * `mapShare` is the part of the screen's height that the sheet must leave to the map.
 */
export function MapScreen({ title, button = <BackButton />, renderMap, mapShare, footer, children }) {
  const { top } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(top + space.md + 48);
  const { height } = useWindowDimensions();
  const usualMap = useLargeText() ? size.target + space.lg : height * LEAST_MAP_SHARE;
  const leastMap = mapShare === undefined ? usualMap : height * mapShare;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[styles.bar, { paddingTop: top + space.md }]}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setBarHeight(layout.height)}
      >
        {button}
        <View style={styles.title}>
          <AppText variant="strong" role="heading" aria-live="polite">
            {title}
          </AppText>
        </View>
      </View>
      <View style={[styles.map, { minHeight: barHeight + leastMap + SHEET_OVERLAP }]}>
        {renderMap({ top: barHeight, bottom: SHEET_OVERLAP })}
      </View>
      <View style={styles.sheet}>
        <View style={styles.handle} />
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
          <OfflineNotice style={null} />
          {children}
        </ScrollView>
      </View>
      <BottomBar>{footer}</BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  map: { flex: 1, marginBottom: -SHEET_OVERLAP },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
