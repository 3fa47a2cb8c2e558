import DateTimePicker from '@react-native-community/datetimepicker';
import { colors } from '../../constants/colors';

/** iOS's picker sits in the page. The calendar closes on a choice; the wheels stay until their field is tapped again. */
export function SystemPicker({ onPick, onClose, ...options }) {
  return (
    <DateTimePicker
      {...options}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="light"
      accentColor={colors.primary}
      onValueChange={(event, date) => {
        onPick(date);
        if (options.mode === 'date') onClose();
      }}
    />
  );
}
