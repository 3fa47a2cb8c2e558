// Bundled in place of react-native-country-picker-modal (see metro.config.js): all that the phone field draws of it.
export const CountryModalProvider = ({ children }) => children;

export default function CountryPicker() {
  return null;
}
