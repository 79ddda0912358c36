import { ALERT_SUBJECTS } from '../../../domain/alerts/notice';
import { lineOf } from '../../../domain/costLines';
import { NO_VALUE, showDate, showEuro, showHours, showNumber } from '../../../domain/display';
import { COST_CATEGORY_NAMES, PLAN_AMOUNTS } from '../../../domain/vocabulary';
import { t } from '../locales';
import { planAmountLines } from './economicText';
import { describeEntry } from './entryText';
import { changesBetween } from './typedValues';

const LOOKS = {
    'team.created': ['users'],
    'team.transferred': ['award'],
    'member.joined': ['user-check', 'good'],
    'member.updated': ['key'],
    'member.removed': ['user-x', 'bad'],
    'member.left': ['user-minus', 'warn'],
    'invite.sent': ['mail'],
    'invite.resent': ['mail'],
    'invite.revoked': ['x-circle', 'warn'],
    'invite.declined': ['x-circle', 'warn'],
    'project.created': ['briefcase', 'good'],
    'project.updated': ['edit-2'],
    'project.completed': ['check-circle', 'good'],
    'project.reopened': ['rotate-ccw'],
    'project.archived': ['archive'],
    'project.restored': ['rotate-ccw'],
    'project.deleted': ['trash-2', 'bad'],
    'entry.created': ['plus'],
    'entry.updated': ['edit-2', 'warn'],
    'entry.deleted': ['trash-2', 'bad'],
    'entry.invoiced': ['file-text'],
    'alert.acknowledged': ['bell'],
    'report.exported': ['share'],
};

const SHOW_FIELD = {
    date: showDate,
    category: (category) => COST_CATEGORY_NAMES[category],
    estimatedCents: showEuro,
    actualCents: showEuro,
    amountCents: showEuro,
    credit: (isCredit) => t(isCredit ? 'costLines.credit' : 'entryKinds.cost'),
    description: (description) => (description ? `“${description}”` : NO_VALUE),
    units: showNumber,
    hours: showHours,
    direction: (direction) => t(`directions.${direction}`),
    type: (type) => t(`safetyTypes.${type}`),
};

const fieldChanges = (before, after) =>
    Object.keys(changesBetween(before, after)).map((name) =>
        t('activity.fieldChanged', {
            field: t(`activity.fields.${name}`),
            from: SHOW_FIELD[name](before[name]),
            to: SHOW_FIELD[name](after[name]),
        }),
    );

const planChanges = (details) => {
    const others = details.fields.filter((name) => !PLAN_AMOUNTS.includes(name));
    return [...planAmountLines(details), others.map((name) => t(`projectFields.${name}`)).join(', ')].filter(Boolean);
};

const FACTS = {
    'project.created': planAmountLines,
    'project.updated': planChanges,
    'entry.created': ({ kind, after }) => [describeEntry({ kind, ...after })],
    'entry.updated': ({ kind, before, after }) => [describeEntry({ kind, ...after }), ...fieldChanges(before, after)],
    'entry.deleted': ({ kind, before }) => [describeEntry({ kind, ...before })],
    'entry.invoiced': ({ kind, before, after }) => [
        describeEntry({ kind, ...after }),
        t('activity.ofOrder', { amount: showEuro(before.estimatedCents) }),
    ],
    'report.exported': ({ periodFrom, periodTo }) => [
        t('activity.period', { from: showDate(periodFrom), to: showDate(periodTo) }),
    ],
};

const wordsOf = ({ memberName, role, kind, before, after, final }) => {
    const entry = after ?? before;
    return {
        member: memberName,
        role: role && t(`roles.${role}`),
        entry: entry && t(`activity.entries.${kind === 'cost' ? lineOf(entry) : kind}`),
        alert: !entry && kind && ALERT_SUBJECTS[kind],
        invoice: t(`activity.invoices.${final ? 'final' : 'part'}`),
    };
};

/** An activity record as `{ icon, tone, sentence, facts }`. An action from a newer server gets a general sentence. */
export const activityTextOf = ({ action, actorName, details }) => {
    const [icon, tone] = LOOKS[action] ?? ['activity'];
    const deed = t(LOOKS[action] ? `activity.actions.${action}` : 'activity.otherAction', wordsOf(details));
    return {
        icon,
        tone,
        sentence: `${actorName ?? t('activity.system')} ${deed}`,
        facts: FACTS[action]?.(details) ?? [],
    };
};
