import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { useChange } from '../../store/changes';
import { linkWallet, usePaymentAccount, useWallets } from '../../store/resources/payments';
import { AppText } from '../common/AppText';
import { QueryState } from '../common/QueryState';
import { RefusalNotice } from '../common/RefusalNotice';
import { LinkStep } from './LinkStep';
import { WalletRow } from './WalletRow';

/** The wallets on offer that the rider has not linked, each with its Link button. */
export function WalletsToLink({ onLinked }) {
  const { t } = useTranslation();
  const account = usePaymentAccount();
  const linked = useWallets().data ?? [];
  const link = useChange(linkWallet, { onSuccess: (answer) => answer.linked && onLinked(answer) });

  if (link.result && !link.result.linked) {
    return <LinkStep step={link.result} provider={link.variables} onLinked={onLinked} onRestart={link.reset} />;
  }

  function renderRow(provider) {
    const action = {
      title: t('wallets.link'),
      label: t('wallets.linkNamed', { provider }),
      busy: link.busy && provider === link.variables,
      disabled: link.busy,
      onPress: () => link.run(provider),
    };
    return <WalletRow key={provider} title={provider} action={action} />;
  }

  return (
    <QueryState query={account}>
      {({ providers }) => {
        const unlinked = providers.filter((name) => !linked.some(({ provider }) => provider === name));
        return (
          <>
            <AppText color={colors.textMuted}>{t(unlinked.length > 0 ? 'wallets.linkHow' : 'wallets.noMore')}</AppText>
            <View>{unlinked.map(renderRow)}</View>
            <RefusalNotice error={link.error} onRetry={link.retry} />
          </>
        );
      }}
    </QueryState>
  );
}
