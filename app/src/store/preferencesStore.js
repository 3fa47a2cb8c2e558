import { i18n } from '../i18n';
import { createDeviceStore } from './riderData';

export const usePreferencesStore = createDeviceStore(() => ({ language: 'en', offerSort: 'fare' }), {
  name: 'preferences',
  version: 1,
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});

export const setLanguage = (language) => usePreferencesStore.setState({ language });
export const setOfferSort = (offerSort) => usePreferencesStore.setState({ offerSort });
