import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors } from '../../constants/colors';
import { radius, shadow, space } from '../../constants/layout';
import { bannerStore, dismissBanner, openNotification } from '../../services/notifier/Notifier';
import { isRideInView } from '../../utils/isRideInView';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const SHOWN_MS = 10_000;

/** Stands in for the system's notifications. It keeps quiet about what the ride on screen already shows. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const banner = useStore(bannerStore, (state) => state.banner);
  const isInView = Boolean(banner) && banner.data.about !== 'sos' && isRideInView(navigation, banner.data.bookingId);

  useEffect(() => {
    if (!banner) return undefined;
    const timer = setTimeout(dismissBanner, isInView ? 0 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner, isInView]);

  if (!banner || isInView) return null;
  return (
    <Row gap={0} role="alert" aria-live="polite" style={[styles.banner, { top: top + space.sm }]}>
      <Touchable onPress={() => openNotification(banner.data)} style={styles.words}>
        <AppText variant="strong" color={colors.onPrimary} numberOfLines={1}>
          {banner.title}
        </AppText>
        <AppText variant="caption" color={colors.onPrimary} numberOfLines={2}>
          {banner.body}
        </AppText>
      </Touchable>
      <IconButton icon={X} color={colors.onPrimary} label={t('common.close')} onPress={dismissBanner} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryDark,
    ...shadow.raised,
  },
  words: { flex: 1, paddingVertical: space.md },
});
