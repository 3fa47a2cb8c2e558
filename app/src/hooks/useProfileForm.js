import { parseEmail } from '@citycab/core/email.js';
import { setUser, useSessionStore } from '../store/sessionStore';
import { profileRules } from '../utils/formRules';
import { useSavingForm } from './useSavingForm';

export function useProfileForm() {
  const user = useSessionStore((state) => state.user);
  return useSavingForm({
    initialValues: { name: user?.name ?? '', email: user?.email ?? '' },
    rules: profileRules,
    submit: (send, { name, email }) => send.put('/me', { name: name.trim(), email: parseEmail(email) }),
    onSaved: setUser,
  });
}
