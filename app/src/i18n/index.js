import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import hi from './hi';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
