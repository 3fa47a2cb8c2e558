import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import { optionText } from '../../utils/paymentText';
import { ListRow } from '../common/ListRow';

export const WAY_ICONS = {
  company: Briefcase,
  cash: Banknote,
  wallet: Wallet,
  pay_later: CalendarClock,
  bharat_qr: QrCode,
};

export const PaymentOptionRow = ({ option, ...row }) => (
  <ListRow icon={WAY_ICONS[option.choice.paymentMethod]} {...optionText(option)} {...row} />
);
