import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { PromoCard } from '../../components/payment/PromoCard';
import { colors } from '../../constants/colors';
import { usePromos } from '../../store/resources/promos';

export function PromosScreen() {
  const { t } = useTranslation();
  const query = usePromos();

  return (
    <Screen title={t('promos.title')}>
      <QueryState query={query} skeleton={<Skeleton height={180} />}>
        {(promos) =>
          promos.length === 0 ? (
            <EmptyState icon={TicketPercent} title={t('promos.none')} text={t('promos.noneText')} />
          ) : (
            <>
              <AppText color={colors.textMuted}>{t('promos.how')}</AppText>
              {promos.map((promo) => (
                <PromoCard key={promo.code} promo={promo} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
