// Money in words. Shared by the screens and the report.
import { causeWordsOf } from '../../../domain/alerts/causes';
import { signOf } from '../../../domain/changeOrders';
import { showEuro, showHours, showNumber, showPercent, withSign } from '../../../domain/display';
import { PLAN_AMOUNTS } from '../../../domain/vocabulary';
import { t } from '../locales';
import { joinDetails } from '../utils/details';

export const shareOfRevenueText = (pct) =>
    pct === null ? t('economic.noRevenue') : t('economic.ofRevenue', { share: showPercent(pct) });

/** One of a group's `over`, `under` and `even` strings, by the amount's sign. */
export const signedText = (group, cents) =>
    t(`${group}.${['under', 'even', 'over'][Math.sign(cents) + 1]}`, { amount: showEuro(Math.abs(cents)) });

// A small gap, within the tolerance of the alert, is neither praised nor flagged.
export const forecastToneOf = ({ forecastMarginCents, earlyNotice, gapCents }) => {
    if (forecastMarginCents < 0) return 'bad';
    if (earlyNotice) return 'warn';
    return gapCents < 0 ? 'primary' : 'good';
};

export const overrunToneOf = (cents) => ['good', 'muted', 'bad'][Math.sign(cents) + 1];

/** Pill props, or false when there is no variance. */
export const overrunMarkOf = (cents) =>
    cents !== 0 && { label: signedText('economic.againstExpected', cents), tone: overrunToneOf(cents) };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** One of `kpis.economic.causes` as FactRow props. */
export const causeFactOf = (cause) => {
    const { subject, reason = t('economic.otherCause') } = causeWordsOf(cause);
    return {
        label: subject ?? capitalised(reason),
        caption: subject && capitalised(reason),
        value: withSign(cause.cents, showEuro),
        tone: overrunToneOf(cause.cents),
    };
};

export const coverageText = ({ estimateCoveragePct, unquotedCents, unforeseenCents }) =>
    estimateCoveragePct === null
        ? t('economic.coverageNone')
        : [
              t('economic.coverage', { share: showPercent(estimateCoveragePct) }),
              unquotedCents > 0 && t('economic.unquoted', { amount: showEuro(unquotedCents) }),
              unforeseenCents > 0 && t('economic.unforeseen', { amount: showEuro(unforeseenCents) }),
          ]
              .filter(Boolean)
              .join(' ');

const planAmountText = (name, change) =>
    typeof change === 'number'
        ? t(`economic.initial.${name}`, { amount: showEuro(change) })
        : t(`economic.changed.${name}`, { from: showEuro(change.from), to: showEuro(change.to) });

/** A line for the revenue and the budget in an activity record: as first set, or from and to. */
export const planAmountLines = (details) =>
    PLAN_AMOUNTS.filter((name) => name in details).map((name) => planAmountText(name, details[name]));

const SHOW_AMOUNT = {
    revenueCents: showEuro,
    budgetCents: showEuro,
    plannedUnits: showNumber,
    plannedHours: showHours,
};

/** What a change order adds or takes away: those of the `names` that it touches. */
export const changeAmountsText = (change, names = Object.keys(SHOW_AMOUNT)) =>
    joinDetails(
        names
            .filter((name) => change[name] > 0)
            .map((name) =>
                t(`contract.amounts.${name}`, {
                    amount: `${signOf(change) > 0 ? '+' : '-'}${SHOW_AMOUNT[name](change[name])}`,
                }),
            ),
    );

/** What a change order moves besides the revenue and the budget. */
export const changeRemarksText = (change) =>
    joinDetails([changeAmountsText(change, ['plannedUnits', 'plannedHours']), change.covers && t('contract.covering')]);
