import { i18n } from '../i18n';
import { createDeviceStore } from './riderData';

export const usePreferencesStore = createDeviceStore(() => ({ language: 'en', offerSort: null, sortedSearch: null }), {
  name: 'preferences',
  version: 1,
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});

export const setLanguage = (language) => usePreferencesStore.setState({ language });

/** Each search opens on its shortlist, and keeps the sort that the rider then chooses, through a relaunch too. */
export const sortOfSearch = ({ offerSort, sortedSearch }, id) => (sortedSearch === id ? offerSort : 'shortlist');
export const setOfferSort = (sortedSearch, offerSort) => usePreferencesStore.setState({ offerSort, sortedSearch });
