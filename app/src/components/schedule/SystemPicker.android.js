import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android's picker is a dialog. It is opened once: the library's component would reset it on every render. */
export function SystemPicker({ onPick, onClose, ...options }) {
  const close = useEffectEvent((date) => {
    onClose();
    if (date) onPick(date);
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...options, onValueChange: (event, date) => close(date), onDismiss: () => close() }),
  );
  useEffect(() => void open(), []);
  return null;
}
