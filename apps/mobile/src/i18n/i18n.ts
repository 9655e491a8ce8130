import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function loadText(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    // React Native draws text as it is, so escaping would only mangle names such as O'Brien.
    interpolation: { escapeValue: false },
  });
}
