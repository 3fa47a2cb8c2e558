import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { formatCityDate, formatCityTime } from '../../utils/cityTime';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { controlStyles } from './controlStyles';
import { SystemPicker } from './SystemPicker';

const PARTS = [
  { mode: 'date', Icon: Calendar, format: formatCityDate },
  { mode: 'time', Icon: Clock, format: formatCityTime },
];

/** The date and the time as two fields, each opening the phone's own picker. */
export function DateTimeControl({ label, value, range, city, wrong, onPick }) {
  const { t } = useTranslation();
  const [openMode, setOpenMode] = useState(null);

  return (
    <>
      <Row wrap>
        {PARTS.map(({ mode, Icon, format }) => (
          <Touchable
            key={mode}
            label={`${t('schedule.part', { label, part: t(`schedule.${mode}`) })}, ${format(value, city)}`}
            aria-expanded={openMode === mode}
            onPress={() => setOpenMode(openMode === mode ? null : mode)}
            style={[controlStyles.box, controlStyles.padded, wrong && controlStyles.wrong]}
          >
            <Icon size={18} color={colors.primary} />
            <AppText variant="strong">{format(value, city)}</AppText>
          </Touchable>
        ))}
      </Row>
      {openMode && (
        <SystemPicker
          key={openMode}
          mode={openMode}
          value={new Date(value)}
          minimumDate={new Date(range.earliest)}
          maximumDate={new Date(range.latest)}
          timeZoneName={city?.timezone}
          onPick={(date) => onPick(date.getTime())}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}
