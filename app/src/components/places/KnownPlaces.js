import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useRecentPlacesStore } from '../../store/recentPlacesStore';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RecentPlaces } from './RecentPlaces';

/** What place search offers before anything is typed, under the saved places. */
export function KnownPlaces({ canManage, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recent = useRecentPlacesStore((store) => store.places);

  return (
    <>
      {canManage && (
        <ListRow icon={Bookmark} title={t('savedPlaces.manage')} onPress={() => navigation.navigate('SavedPlaces')} />
      )}
      <AppText variant="label" color={colors.textMuted} style={styles.section}>
        {t(recent.length > 0 ? 'places.recent' : 'places.hint')}
      </AppText>
      <RecentPlaces places={recent} onChoose={onChoose} />
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md, marginBottom: space.xs } });
