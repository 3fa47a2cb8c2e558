import { useTranslation } from 'react-i18next';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { packageRows } from '../../utils/packageRows';
import { DetailTable } from '../common/DetailTable';
import { FareTerms } from '../plan/FareTerms';
import { PickupNote } from '../plan/PickupNote';
import { RouteSummary } from '../ride/RouteSummary';

/** Where and when, and what a rental or an outstation trip adds. `route` is the quote or the booking. */
export function TripDetails({ trip, route, tariff }) {
  const { t } = useTranslation();
  const city = useCity(route.cityId);
  const { tripType, outstationKind, returnAt } = trip;
  const isOutstation = tripType === 'outstation';

  const rows = [
    isOutstation && { label: t('tripType.outstation'), value: t(`outstationKind.${outstationKind}`) },
    isOutstation &&
      outstationKind === 'return' && { label: t('confirm.returnAt'), value: formatCityDateTime(returnAt, city) },
    ...(tripType === 'rental' ? packageRows(tariff) : []),
  ];

  return (
    <>
      <RouteSummary trip={trip} />
      <FareTerms trip={trip} route={route} tariffs={[tariff]} />
      <PickupNote route={route} />
      {rows.some(Boolean) && <DetailTable rows={rows} />}
    </>
  );
}
