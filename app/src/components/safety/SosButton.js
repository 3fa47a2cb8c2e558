import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { openSos } from '../../store/sosStore';
import { Button } from '../common/Button';

export function SosButton({ booking, ...button }) {
  const { t } = useTranslation();
  return <Button variant="danger" icon={Siren} title={t('sos.button')} onPress={() => openSos(booking)} {...button} />;
}
