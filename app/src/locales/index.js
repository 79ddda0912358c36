import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import it from './it';

const i18n = new I18n({ it }, { defaultLocale: 'it', enableFallback: true, locale: getLocales()[0].languageTag });

// One pass, so that a project named "%{name}" stays as typed.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (__, name) => values[name]);

// A newer server may name a kind that this app lacks. A group of strings with an `unknown` one then shows that.
i18n.missingTranslation.register('unknownOfGroup', (_, key, values) => {
    const fallback = key.replace(/[^.]*$/, 'unknown');
    return i18n.get(fallback) ? i18n.t(fallback, values) : `[missing ${key}]`;
});
i18n.missingBehavior = 'unknownOfGroup';

export const t = (key, values) => i18n.t(key, values);

/** `[{ value, label }]` for chips, segments and sheets, labelled from one group of strings. */
export const optionsFrom = (values, group) => values.map((value) => ({ value, label: t(`${group}.${value}`) }));
