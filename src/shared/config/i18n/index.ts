// Hermes has no Intl.PluralRules, which i18next needs for Hebrew's one, two and other forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {he} from './he';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof he};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'he',
  fallbackLng: false,
  resources: {he: {translation: he}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

// `{{app, isolate}}` keeps a Latin name from reordering the Hebrew sentence around it.
i18n.services.formatter?.add('isolate', (value: string) => `\u2068${value}\u2069`);
