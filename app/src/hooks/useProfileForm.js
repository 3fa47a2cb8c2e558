import { parseEmail } from '@citycab/core/email.js';
import { useEffect, useEffectEvent } from 'react';
import { refreshProfile, saveProfile } from '../store/resources/account';
import { useSessionStore } from '../store/sessionStore';
import { profileRules } from '../utils/formRules';
import { useSavingForm } from './useSavingForm';

const TIDY = { name: (typed) => typed.trim(), email: parseEmail };

const valuesOf = (user) => ({ name: user?.name ?? '', email: user?.email ?? '' });
const editsIn = (values, shown) => Object.entries(values).filter(([field, typed]) => typed !== shown[field]);

/** Only what the rider has edited is sent, and the other fields follow the account. */
export function useProfileForm() {
  const { name, email } = valuesOf(useSessionStore((state) => state.user));
  const { form, save } = useSavingForm({
    initialValues: { name, email },
    rules: profileRules,
    change: saveProfile,
    toVariables: (values) =>
      Object.fromEntries(editsIn(values, form.initialValues).map(([field, typed]) => [field, TIDY[field](typed)])),
    onSaved: (user) => form.resetForm({ values: valuesOf(user) }),
  });

  const follow = useEffectEvent((saved) => {
    if (editsIn(saved, form.initialValues).length === 0) return;
    const edits = editsIn(form.values, form.initialValues);
    form.resetForm({ values: saved });
    form.setValues({ ...saved, ...Object.fromEntries(edits) }, false);
  });
  useEffect(() => follow({ name, email }), [name, email]);
  useEffect(() => void refreshProfile(), []);

  return { form, save };
}
