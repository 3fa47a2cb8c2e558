import { canChangeRoute } from '@citycab/core/tripRules.js';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/common/ActionScreen';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailTable } from '../../components/common/DetailTable';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RefusalNotice } from '../../components/common/RefusalNotice';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { StopList } from '../../components/plan/StopList';
import { TripLoader } from '../../components/trips/TripLoader';
import { colors } from '../../constants/colors';
import { useRouteEdit } from '../../hooks/useRouteEdit';
import { useChange } from '../../store/changes';
import { changeRoute, useRouteQuote } from '../../store/resources/trips';
import { placeAddress, placeName } from '../../utils/placeName';
import { meterText, tripFareText } from '../../utils/tripText';

function RouteForm({ booking, navigation }) {
  const { t } = useTranslation();
  const { id, pickup, tripType } = booking;
  const { route, isChanged, setStops } = useRouteEdit(booking);
  const quote = useRouteQuote(id, isChanged ? route : null);
  const change = useChange(changeRoute, { subject: id, onSuccess: () => navigation.goBack() });
  const search = { alone: true, returnTo: 'ChangeRoute', near: pickup, tripType };

  const fareNow = tripFareText(booking);
  const fare = quote.data && tripFareText({ ...booking, ...quote.data });
  const whyNot = isChanged ? !quote.isSuccess && 'changeRoute.noFare' : 'changeRoute.unchanged';

  const actions = (
    <>
      <RefusalNotice error={change.error} />
      <RefusalNotice error={quote.error} onRetry={quote.refetch} />
      <Button
        title={fare ? t('changeRoute.confirmAt', { amount: fare }) : t('changeRoute.confirm')}
        meaning={fare}
        busy={change.busy || quote.isFetching}
        disabledReason={whyNot && t(whyNot)}
        onPress={() => change.run({ bookingId: id, ...route, expectedAmountDue: quote.data.amountDue })}
      />
    </>
  );

  return (
    <ActionScreen title={t('changeRoute.title')} actions={actions}>
      <Section title={t('changeRoute.stops')}>
        <StopList stops={route.stops} onChange={setStops} search={search} />
      </Section>
      <Section title={t('route.drop')}>
        <ListRow
          icon={Flag}
          tint={colors.danger}
          title={route.drop ? placeName(route.drop) : t('changeRoute.chooseDrop')}
          subtitle={route.drop && placeAddress(route.drop)}
          onPress={() => navigation.navigate('PlaceSearch', { ...search, field: 'drop' })}
        />
      </Section>
      <Card>
        <DetailTable
          rows={[
            { label: t('changeRoute.now'), value: fareNow ?? t('tracking.byMeter') },
            quote.data?.distanceM > 0 && { label: t('changeRoute.length'), value: meterText(quote.data) },
            fare && { label: t('changeRoute.after'), value: fare, strong: true },
          ]}
        />
        <AppText variant="caption" color={colors.textMuted}>
          {t('changeRoute.how')}
        </AppText>
      </Card>
    </ActionScreen>
  );
}

export function ChangeRouteScreen({ navigation }) {
  const { t } = useTranslation();
  const title = t('changeRoute.title');
  return (
    <TripLoader title={title}>
      {(booking) =>
        canChangeRoute(booking) ? (
          <RouteForm booking={booking} navigation={navigation} />
        ) : (
          <Screen title={title} footer={<Button title={t('tracking.viewTrip')} onPress={() => navigation.goBack()} />}>
            <Notice tone="warning" text={t('changeRoute.tooLate')} />
          </Screen>
        )
      }
    </TripLoader>
  );
}
