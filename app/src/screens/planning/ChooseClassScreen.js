import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { useTripPlan } from '../../hooks/useTripPlan';

export function ChooseClassScreen() {
  const plan = useTripPlan();
  return (
    <PlanScreen plan={plan}>
      <DraftRoute />
      <ClassPicker plan={plan} />
    </PlanScreen>
  );
}
