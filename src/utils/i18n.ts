import { createInstance } from 'i18next';
import translation from '../../assets/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders strings as text, and the report escapes every value that it inserts.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
