import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import it from './it';

const i18n = new I18n({ it }, { defaultLocale: 'it', enableFallback: true, locale: getLocales()[0].languageTag });

// One pass, so that a project named "%{name}" stays as typed.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (__, name) => values[name]);

export const t = (key, values) => i18n.t(key, values);

/** `[{ value, label }]` for chips, segments and sheets, labelled from one group of strings. */
export const optionsFrom = (values, group) => values.map((value) => ({ value, label: t(`${group}.${value}`) }));
