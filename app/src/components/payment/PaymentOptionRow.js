import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { ListRow } from '../common/ListRow';

const ICONS = { cash: Banknote, wallet: Wallet, pay_later: CalendarClock, bharat_qr: QrCode };

export function PaymentOptionRow({ option: { choice, provider, available }, ...row }) {
  const { t } = useTranslation();
  const method = choice.paymentMethod;

  return (
    <ListRow
      icon={ICONS[method]}
      title={provider ?? t(`paymentMethod.${method}`)}
      subtitle={
        available == null
          ? t(`payment.about.${method}`)
          : t(`payment.available.${method}`, { amount: formatMoney(available) })
      }
      {...row}
    />
  );
}
