import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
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
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

const SHOWN_MS = 10_000;

/** Stands in for the system's notifications. It keeps quiet about the ride that is already on screen. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const banner = useStore(bannerStore, (state) => state.banner);
  const isInView = Boolean(banner) && isRideInView(navigation, banner.data.bookingId);

  useEffect(() => {
    if (!banner) return undefined;
    const timer = setTimeout(dismissBanner, isInView ? 0 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner, isInView]);

  if (!banner || isInView) return null;
  return (
    <Row gap={0} role="alert" aria-live="polite" style={[styles.banner, { top: top + space.sm }]}>
      <ListRow
        icon={Bell}
        title={banner.title}
        subtitle={banner.body}
        right={false}
        onPress={() => openNotification(banner.data)}
        style={styles.words}
      />
      <IconButton icon={X} label={t('common.close')} onPress={dismissBanner} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  words: { flex: 1 },
});
