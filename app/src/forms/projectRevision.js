// A project's fields in words, for a conflict between two people's edits.
import { NO_VALUE, showDate, showEuro, showHours, showNumber } from '../../../domain/display';
import { categoryNameOf } from '../entryKinds/cost';
import { t } from '../locales';
import { joinDetails } from '../utils/details';
import { showText } from '../wording/entryFields';
import { recordField, setField } from './conflicts';
import { runsOf, runTextOf, THRESHOLD_NAMES } from './projectForm';

const SHOW_FIELD = {
    name: showText,
    client: showText,
    revenueCents: showEuro,
    hourlyCostCents: showEuro,
    startDate: showDate,
    dueDate: showDate,
    installStartDate: showDate,
    entriesUntil: showDate,
    plannedUnits: showNumber,
    plannedHours: showHours,
    category: (category) => t(`projectCategories.${category}`),
    siteType: (siteType) => t(`siteTypes.${siteType}`),
};

const labelOf = (name) => t(`projectFields.${name}`);

const showBudget = ({ budgetCents, categoryBudgets }) =>
    joinDetails([
        showEuro(budgetCents),
        ...Object.entries(categoryBudgets ?? {}).map(
            ([category, cents]) => `${categoryNameOf(category)} ${showEuro(cents)}`,
        ),
    ]);

const thresholdField = (name) => ({
    ...recordField(t(`thresholds.${name}`), [], ({ thresholds }) =>
        (name === 'cashMinCents' ? showEuro : showNumber)(thresholds[name]),
    ),
    read: ({ thresholds }) => thresholds?.[name],
    write: (project, value) => ({ ...project, thresholds: { ...project.thresholds, [name]: value } }),
});

/** The fields that `useRevision` compares. */
export const PROJECT_REVISION_FIELDS = [
    recordField(labelOf('budgetCents'), ['budgetCents', 'categoryBudgets'], showBudget),
    ...Object.entries(SHOW_FIELD).map(([name, show]) =>
        recordField(labelOf(name), [name], (project) => (project[name] === null ? NO_VALUE : show(project[name]))),
    ),
    setField(labelOf('workDays'), 'workDays', (days) => days.map((day) => t(`weekdays.${day}`)).join(', ')),
    setField(labelOf('holidays'), 'holidays', (dates) => runsOf(dates).map(runTextOf).join(', ')),
    ...THRESHOLD_NAMES.map(thresholdField),
];
