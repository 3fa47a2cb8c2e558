import { useFormik } from 'formik';
import { useRef } from 'react';
import { useChange } from '../store/changes';

/** A Formik `form`, and `save`, the `change` that is run with `toVariables(values)` once they pass `rules`. */
export function useSavingForm({ initialValues, rules, change, subject, toVariables, onSaved }) {
  const sent = useRef(null);
  const save = useChange(change, {
    subject,
    onSuccess(answer, variables) {
      form.resetForm({ values: sent.current });
      onSaved?.(answer, variables);
    },
  });
  const form = useFormik({
    initialValues,
    validationSchema: rules,
    onSubmit(values) {
      if (!save.busy) sent.current = values;
      return save.run(toVariables(values));
    },
  });
  return { form, save };
}
