import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatMoney, type AreaKind } from '../../domain/money';
import { formatClockTime, formatDay, formatWait } from './dates';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Each is used in a text as `{{amountCents, money}}`. */
const formatters = {
  money: formatMoney,
  day: formatDay,
  time: formatClockTime,
  wait: formatWait,
  area: (area: AreaKind) => i18n.t(`common.areas.${area}`),
};

for (const [name, formatter] of Object.entries(formatters)) {
  i18n.services.formatter?.add(name, formatter);
}

export { i18n };
