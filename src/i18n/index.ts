import { createInstance } from 'i18next';
import common from './en/common.json';
import connect from './en/connect.json';
import inbox from './en/inbox.json';
import toggles from './en/toggles.json';

const englishResources = { common, connect, inbox, toggles };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
