import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { StopList } from '../../components/plan/StopList';
import { useTripPlan } from '../../hooks/useTripPlan';

export function ChooseClassScreen() {
  const plan = useTripPlan();
  const { stops, change } = plan.draft;
  return (
    <PlanScreen plan={plan}>
      <DraftRoute />
      {stops.length > 0 && <StopList stops={stops} onChange={(kept) => change({ stops: kept })} />}
      <ClassPicker plan={plan} />
    </PlanScreen>
  );
}
