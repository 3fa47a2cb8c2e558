import { parseEmail } from '@citycab/core/email.js';
import { saveProfile } from '../store/resources/account';
import { useSessionStore } from '../store/sessionStore';
import { profileRules } from '../utils/formRules';
import { useSavingForm } from './useSavingForm';

export function useProfileForm() {
  const user = useSessionStore((state) => state.user);
  return useSavingForm({
    initialValues: { name: user?.name ?? '', email: user?.email ?? '' },
    rules: profileRules,
    change: saveProfile,
    toVariables: ({ name, email }) => ({ name: name.trim(), email: parseEmail(email) }),
  });
}
