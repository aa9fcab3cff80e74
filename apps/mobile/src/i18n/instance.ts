import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as catalogue from './catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...catalogue } } },
  initAsync: false,
  // React Native renders text, not HTML, so escaping would show "&amp;" in names.
  interpolation: { escapeValue: false },
});
