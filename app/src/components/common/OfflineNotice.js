import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { useOnline } from '../../store/connectionStore';
import { Notice } from './Notice';

export function OfflineNotice({ style = styles.banner }) {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice tone="warning" icon={WifiOff} text={t('common.offline')} style={style} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
