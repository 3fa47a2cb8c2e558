import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { ModeRow } from '../../components/plan/ModeRow';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { useTripPlan } from '../../hooks/useTripPlan';

export function ChooseClassScreen() {
  const plan = useTripPlan();
  return (
    <PlanScreen plan={plan}>
      <DraftRoute />
      <ModeRow draft={plan.draft} />
      <ClassPicker plan={plan} />
    </PlanScreen>
  );
}
