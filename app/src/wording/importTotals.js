import { showEuro, showNumber } from '../../../domain/display';
import { t } from '../locales';
import { joinDetails } from '../utils/details';

/** A string of the `imports` group with a plural, whose `%{number}` has its thousands marked. */
export const counted = (key, count) => t(`imports.${key}`, { count, number: showNumber(count) });

export const importTotalsText = ({ rowCount, actualCents }) =>
    joinDetails([counted('rows', rowCount), showEuro(actualCents)]);
