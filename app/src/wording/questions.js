import { t } from '../locales';

/** The words of a `confirm`, from one group of the `questions` strings. */
export const questionFrom = (name, values) =>
    Object.fromEntries(
        ['title', 'message', 'confirmLabel'].map((part) => [part, t(`questions.${name}.${part}`, values)]),
    );
