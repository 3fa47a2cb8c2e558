import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/screenRoom';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

/** A wallet and the button that links or unlinks it. */
export function WalletRow({ title, subtitle, action }) {
  const isStacked = useLargeText();
  const button = <Button compact variant="secondary" {...action} />;

  return (
    <View>
      <ListRow icon={Wallet} title={title} subtitle={subtitle} right={!isStacked && button} />
      {isStacked && button}
    </View>
  );
}
