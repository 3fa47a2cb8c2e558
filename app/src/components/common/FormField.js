import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

/** A TextField bound to a Formik value. Validation messages are translation keys. */
export function FormField({ name, ...props }) {
  const { t, i18n } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const message = error && i18n.exists(error) ? t(error) : error;

  return (
    <TextField
      value={value}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(true)}
      error={touched ? message : undefined}
      {...props}
    />
  );
}
