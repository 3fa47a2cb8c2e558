import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { QueryState } from '../../components/common/QueryState';
import { Skeleton } from '../../components/common/Skeleton';
import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { PackagePicker } from '../../components/plan/PackagePicker';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { QuoteRefusal } from '../../components/plan/QuoteRefusal';
import { StopList } from '../../components/plan/StopList';
import { useRentalPackages } from '../../hooks/useRentalPackages';
import { useTripPlan } from '../../hooks/useTripPlan';

export function RentalSetupScreen() {
  const { t } = useTranslation();
  const plan = useTripPlan();
  const { draft, city } = plan;
  const { query, offerings, selected } = useRentalPackages(city);

  const renderPackages = () =>
    offerings.length === 0 ? (
      <Notice tone="warning" text={t('rental.none')} />
    ) : (
      <>
        <PackagePicker
          offerings={offerings}
          selected={selected}
          onChoose={({ id }) => draft.change({ packageId: id })}
        />
        <ClassPicker plan={plan} />
      </>
    );

  return (
    <PlanScreen plan={plan}>
      <DraftRoute pickupOnly />
      <StopList stops={draft.stops} onChange={(stops) => draft.change({ stops })} />
      {city ? (
        <QueryState query={query} skeleton={<Skeleton height={320} />}>
          {renderPackages}
        </QueryState>
      ) : (
        <QuoteRefusal error={{ code: 'NOT_SERVICED' }} />
      )}
    </PlanScreen>
  );
}
