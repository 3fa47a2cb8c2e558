import { formatPhone } from '@citycab/core/phone.js';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useAfterClose } from '../../hooks/useAfterClose';
import { useSessionStore } from '../../store/sessionStore';
import { BrandGradient } from '../account/BrandGradient';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { LanguageSwitch } from './LanguageSwitch';

const ITEMS = [
  { screen: 'Trips', icon: Route, title: 'menu.trips' },
  { screen: 'TagRide', icon: ScanLine, title: 'menu.tagRide' },
  { screen: 'SavedPlaces', icon: Bookmark, title: 'savedPlaces.title' },
  { screen: 'Payments', icon: Wallet, title: 'menu.payments' },
  { screen: 'Promos', icon: TicketPercent, title: 'menu.offers' },
  { screen: 'EmergencyContacts', icon: ShieldPlus, title: 'contacts.title' },
  { screen: 'BusinessProfile', icon: BriefcaseBusiness, title: 'business.title' },
  { screen: 'Profile', icon: UserRound, title: 'profile.title' },
  { screen: 'Help', icon: LifeBuoy, title: 'help.title' },
];

function Header({ onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const user = useSessionStore((state) => state.user);
  if (!user) return null;

  return (
    <BrandGradient style={[styles.header, { paddingTop: top + space.xl }]}>
      <Row style={styles.headerTop}>
        <View style={styles.avatar}>
          <UserRound size={28} color={colors.primary} />
        </View>
        <IconButton icon={X} color={colors.onPrimary} label={t('common.close')} onPress={onClose} />
      </Row>
      <AppText variant="title" color={colors.onPrimary} numberOfLines={2}>
        {user.name}
      </AppText>
      <AppText color={colors.onPrimary}>{formatPhone(user.phone)}</AppText>
    </BrandGradient>
  );
}

export function SideMenu({ visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { closeThen, onClosed } = useAfterClose(onClose);

  return (
    <Sheet side="left" title={t('menu.title')} visible={visible} onClose={onClose} onClosed={onClosed}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}>
        <Header onClose={onClose} />
        <View style={styles.items}>
          {ITEMS.map(({ screen, icon, title }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(title)}
              right={false}
              onPress={() => closeThen(() => navigation.navigate(screen))}
            />
          ))}
        </View>
        <LanguageSwitch style={styles.language} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingBottom: space.xl },
  headerTop: { alignItems: 'flex-start', justifyContent: 'space-between', marginBottom: space.md },
  avatar: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.surface },
  items: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  language: { marginHorizontal: space.xl },
});
