import { useFocusEffect } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { DefaultPayment } from '../../components/payment/DefaultPayment';
import { LinkedWallets } from '../../components/payment/LinkedWallets';
import { PayLaterStatus } from '../../components/payment/PayLaterStatus';
import { keepBalancesFresh, useWallets } from '../../store/resources/payments';
import { useConfig } from '../../store/resources/service';

function OnlinePayments() {
  const query = useWallets();
  useFocusEffect(keepBalancesFresh);
  return (
    <>
      <QueryState query={query} skeleton={<Skeleton height={160} />}>
        {(wallets) => (
          <>
            <LinkedWallets wallets={wallets} />
            <DefaultPayment wallets={wallets} />
          </>
        )}
      </QueryState>
      <PayLaterStatus />
    </>
  );
}

export function PaymentsScreen() {
  const { t } = useTranslation();
  const config = useConfig();

  return (
    <Screen title={t('wallets.title')}>
      <QueryState query={config}>
        {({ paymentMethods }) =>
          paymentMethods.includes('wallet') ? (
            <OnlinePayments />
          ) : (
            <EmptyState icon={Banknote} title={t('wallets.cashOnly')} text={t('wallets.cashOnlyText')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
