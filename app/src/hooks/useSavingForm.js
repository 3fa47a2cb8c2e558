import { useFormik } from 'formik';
import { useAction } from './useAction';

/** A Formik `form`, and the action `save` that hands its values to `submit(send, values)` once they pass `rules`. */
export function useSavingForm({ initialValues, rules, submit, onSaved }) {
  const save = useAction(submit, {
    onSuccess(result, values) {
      form.resetForm({ values });
      return onSaved(result);
    },
  });
  const form = useFormik({ initialValues, validationSchema: rules, onSubmit: (values) => save.run(values) });
  return { form, save };
}
