import { useTranslation } from 'react-i18next';
import { Sheet } from '../common/Sheet';
import { WalletsToLink } from './WalletsToLink';

export function LinkWalletSheet({ visible, onClose, onLinked }) {
  const { t } = useTranslation();

  function finish(wallet) {
    onLinked?.(wallet);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('wallets.linkOne')}>
      <WalletsToLink onLinked={finish} />
    </Sheet>
  );
}
