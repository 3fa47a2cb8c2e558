import { FormField } from '../common/FormField';

export const EmailField = (props) => (
  <FormField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
);
