import { OUTSTATION_KINDS } from '@citycab/core/kinds.js';
import { canReturn } from '@citycab/core/schedule.js';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components/common/Segmented';
import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { ReturnField } from '../../components/schedule/ReturnField';
import { usePickupWindow } from '../../hooks/clock';
import { useTripPlan } from '../../hooks/useTripPlan';
import { serverNow } from '../../services/serverClock';
import { suggestedReturn } from '../../utils/pickerWindow';

export function OutstationSetupScreen() {
  const { t } = useTranslation();
  const plan = useTripPlan();
  const { draft, city } = plan;
  // A ride for later gets its start on the next screen, which checks the return again.
  const { earliest: startsAt } = usePickupWindow();
  const isReturn = draft.outstationKind === 'return';
  const returnsInTime = !isReturn || canReturn(Date.parse(draft.returnAt), startsAt);

  const setKind = (outstationKind) =>
    draft.change({ outstationKind, returnAt: draft.returnAt ?? new Date(suggestedReturn(serverNow())).toISOString() });

  return (
    <PlanScreen plan={{ ...plan, canProceed: plan.canProceed && returnsInTime }}>
      <DraftRoute />
      <Segmented
        label={t('outstation.kind')}
        options={OUTSTATION_KINDS.map((value) => ({ value, label: t(`outstationKind.${value}`) }))}
        value={draft.outstationKind}
        onChange={setKind}
      />
      {isReturn && <ReturnField startsAt={startsAt} city={city} />}
      <ClassPicker plan={plan} />
    </PlanScreen>
  );
}
