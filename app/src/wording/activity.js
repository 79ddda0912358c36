import { alertSubjectOf } from '../../../domain/alerts/notice';
import { lineOf } from '../../../domain/costLines';
import { showDate, showEuro } from '../../../domain/display';
import { withEntryDefaults } from '../../../domain/entries';
import { changesBetween } from '../../../domain/records';
import { PLAN_AMOUNTS } from '../../../domain/vocabulary';
import { describeEntry, kindText } from '../entryKinds';
import { t } from '../locales';
import { SHOW_ENTRY_FIELD } from './entryFields';
import { importTotalsText } from './importTotals';
import { changeAmountsText, planAmountLines } from './money';

const LOOKS = {
    'team.created': ['users'],
    'team.renamed': ['edit-2'],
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
    'entry.movedOut': ['corner-up-right', 'warn'],
    'entry.movedIn': ['corner-down-right'],
    'change.created': ['file-plus'],
    'change.deleted': ['trash-2', 'bad'],
    'import.saved': ['upload'],
    'import.undone': ['rotate-ccw', 'warn'],
    'alert.acknowledged': ['bell'],
    'report.exported': ['share'],
};

const fieldChange = (name, before, after) => {
    if (name === 'parentId') return t(after ? 'activity.linked' : 'activity.unlinked');
    const show = SHOW_ENTRY_FIELD[name];
    if (!show) return t('activity.otherField');
    return t('activity.fieldChanged', { field: t(`activity.fields.${name}`), from: show(before), to: show(after) });
};

const fieldChanges = (kind, before, after) => {
    const was = withEntryDefaults({ kind, ...before });
    return [
        ...new Set(Object.keys(changesBetween(was, after)).map((name) => fieldChange(name, was[name], after[name]))),
    ];
};

const moveFacts = ({ kind, before, after, linkedLines }) => [
    describeEntry({ kind, ...(before ?? after) }),
    ...(linkedLines > 0 ? [t('activity.withLinked', { count: linkedLines })] : []),
];

const changeFacts = ({ change }) => [change.description, changeAmountsText(change)];

const importFacts = (totals) => [importTotalsText(totals)];

const planChanges = (details) => {
    const others = details.fields.filter((name) => !PLAN_AMOUNTS.includes(name));
    return [...planAmountLines(details), others.map((name) => t(`projectFields.${name}`)).join(', ')].filter(Boolean);
};

const FACTS = {
    'project.created': planAmountLines,
    'project.updated': planChanges,
    'entry.created': ({ kind, after }) => [describeEntry({ kind, ...after })],
    'entry.updated': ({ kind, before, after }) => [
        describeEntry({ kind, ...after }),
        ...fieldChanges(kind, before, after),
    ],
    'entry.deleted': ({ kind, before }) => [describeEntry({ kind, ...before })],
    'entry.invoiced': ({ kind, before, after }) => [
        describeEntry({ kind, ...after }),
        t('activity.ofOrder', { amount: showEuro(before.estimatedCents) }),
    ],
    'entry.movedOut': moveFacts,
    'entry.movedIn': moveFacts,
    'change.created': changeFacts,
    'change.deleted': changeFacts,
    'import.saved': importFacts,
    'import.undone': importFacts,
    'report.exported': ({ periodFrom, periodTo }) => [
        t('activity.period', { from: showDate(periodFrom), to: showDate(periodTo) }),
    ],
};

const wordsOf = ({ memberName, role, kind, before, after, final }) => {
    const entry = after ?? before;
    return {
        member: memberName,
        role: role && t(`roles.${role}`),
        entry: entry && (kind === 'cost' ? t(`activity.costs.${lineOf(entry)}`) : kindText(kind, 'inSentence')),
        alert: !entry && kind && alertSubjectOf(kind),
        invoice: t(`activity.invoices.${final ? 'final' : 'part'}`),
    };
};

/** An activity record as `{ icon, tone, sentence, facts }`. An action from a newer server gets a general sentence. */
export const activityTextOf = ({ action, actorName, details = {} }) => {
    const [icon, tone] = LOOKS[action] ?? ['activity'];
    const deed = t(LOOKS[action] ? `activity.actions.${action}` : 'activity.otherAction', wordsOf(details));
    return {
        icon,
        tone,
        sentence: `${actorName ?? t('activity.system')} ${deed}`,
        facts: FACTS[action]?.(details) ?? [],
    };
};
