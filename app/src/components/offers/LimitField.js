import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

/** A whole number that is typed, or stepped with a thumb. `limit` is one of useAutoAcceptLimits. */
export function LimitField({ label, limit, hint, disabled }) {
  const { t } = useTranslation();
  const stepper = (icon, name, direction) => (
    <IconButton
      repeats
      icon={icon}
      color={colors.primary}
      label={t(name, { label })}
      disabled={disabled}
      onPress={() => limit.stepBy(direction)}
    />
  );

  return (
    <TextField
      label={label}
      value={limit.text}
      onChangeText={limit.setText}
      inputMode="numeric"
      maxLength={9}
      selectTextOnFocus
      readOnly={disabled}
      error={limit.error}
      hint={hint}
      right={
        <>
          {stepper(Minus, 'autoAccept.lower', -1)}
          {stepper(Plus, 'autoAccept.raise', 1)}
        </>
      }
    />
  );
}
