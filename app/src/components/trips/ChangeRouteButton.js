import { canChangeRoute } from '@citycab/core/tripRules.js';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function ChangeRouteButton({ booking, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canChangeRoute(booking)) return null;
  const open = () => navigation.navigate('ChangeRoute', { bookingId: booking.id });
  return <Button compact variant="secondary" icon={Route} title={t('changeRoute.open')} onPress={open} style={style} />;
}
