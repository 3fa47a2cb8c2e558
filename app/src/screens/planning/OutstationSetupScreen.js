import { OUTSTATION_KINDS } from '@citycab/core/kinds.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Segmented } from '../../components/common/Segmented';
import { DraftRoute } from '../../components/places/DraftRoute';
import { ClassPicker } from '../../components/plan/ClassPicker';
import { ModeRow } from '../../components/plan/ModeRow';
import { PlanScreen } from '../../components/plan/PlanScreen';
import { StopList } from '../../components/plan/StopList';
import { isReturnRefused, ReturnField } from '../../components/schedule/ReturnField';
import { colors } from '../../constants/colors';
import { usePickupWindow } from '../../hooks/clock';
import { useTripPlan } from '../../hooks/useTripPlan';

export function OutstationSetupScreen() {
  const { t } = useTranslation();
  const plan = useTripPlan();
  const { draft, trip, city, quote } = plan;
  const { earliest } = usePickupWindow();

  return (
    <PlanScreen plan={plan}>
      <DraftRoute />
      {draft.stops.length > 0 && <StopList stops={draft.stops} onChange={(stops) => draft.change({ stops })} />}
      <Segmented
        label={t('outstation.kind')}
        options={OUTSTATION_KINDS.map((value) => ({ value, label: t(`outstationKind.${value}`) }))}
        value={draft.outstationKind}
        onChange={(outstationKind) => draft.change({ outstationKind })}
      />
      {trip.returnAt && <ReturnField returnAt={trip.returnAt} startsAt={earliest} city={city} quote={quote} />}
      {draft.outstationKind === 'return' && draft.mode === 'later' && (
        <AppText variant="caption" color={colors.textMuted}>
          {t('outstation.datesNext')}
        </AppText>
      )}
      {isReturnRefused(quote) ? <ModeRow draft={draft} /> : <ClassPicker plan={plan} />}
    </PlanScreen>
  );
}
