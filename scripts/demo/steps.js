// Turns a job of jobs.js into the requests that its people would have made, each with its date.
import { randomUUID } from 'node:crypto';
import { countWorkingDays, nationalHolidaysBetween } from '../../domain/calendar.js';
import { addDays, datesFromTo } from '../../domain/dates.js';

const [PLANNED_PEOPLE, HOURS_A_DAY] = [2, 8];
const WORK_DAYS = [1, 2, 3, 4, 5];

const isWorkingDay = (date) =>
    countWorkingDays({ workDays: WORK_DAYS, holidays: nationalHolidaysBetween(date, date) }, date, date) === 1;

const workingDayBy = (date) => (isWorkingDay(date) ? date : workingDayBy(addDays(date, -1)));

const fittingDatesOf = (project) => datesFromTo(project.installStartDate, project.dueDate).filter(isWorkingDay);

function projectOf({ project, days }, today) {
    const [startDate, installStartDate, dueDate] = [days.start, days.fitting, days.due].map((day) =>
        workingDayBy(addDays(today, day)),
    );
    const holidays = nationalHolidaysBetween(startDate, dueDate);
    const dated = { ...project, startDate, installStartDate, dueDate, holidays, workDays: WORK_DAYS };
    const entriesUntil = days.entriesUntil ? addDays(today, days.entriesUntil) : null;
    return { ...dated, entriesUntil, plannedHours: fittingDatesOf(dated).length * PLANNED_PEOPLE * HOURS_A_DAY };
}

// Counted in working days, so that a pace of 1 or more is never late whatever holidays fall in the job.
function logsOf(project, { pace, people = PLANNED_PEOPLE }, today) {
    const { plannedUnits } = project;
    const dates = fittingDatesOf(project);
    const fittedAfter = (days) => Math.min(plannedUnits, Math.ceil((pace * plannedUnits * days) / dates.length));
    return dates
        .map((date, index) => ({ kind: 'log', date, units: fittedAfter(index + 1) - fittedAfter(index) }))
        .filter(({ date }, index) => date < today && fittedAfter(index) < plannedUnits)
        .map((log) => ({ ...log, people, hours: HOURS_A_DAY }));
}

export function stepsOf(job, today) {
    const fields = projectOf(job, today);
    let url;

    async function create(firm) {
        const { id } = await firm.owner.call('POST', `/teams/${firm.team.id}/projects`, fields);
        url = `/projects/${id}`;
        for (const member of job.sharedWith.map((role) => firm[role])) {
            member.projectIds.push(id);
            await firm.owner.call('PATCH', `/teams/${firm.team.id}/members/${member.id}`, {
                projectIds: member.projectIds,
            });
        }
    }

    // The office keeps the money, and the site manager everything else.
    const saved = new Map();
    const record =
        ({ under, ...entry }) =>
        async (firm) => {
            const parent = under && saved.get(under);
            const body = { id: randomUUID(), parentId: parent?.id, supplier: parent?.supplier, ...entry };
            saved.set(
                entry.description,
                await firm[entry.kind === 'cash' ? 'owner' : 'editor'].call('POST', `${url}/entries`, body),
            );
        };

    function takerOf({ change, move, ...entry }) {
        if (move) return ({ owner }) => owner.call('POST', `${url}/${move}`);
        if (change) return ({ owner }) => owner.call('POST', `${url}/changes`, { ...change, date: entry.date });
        return record(entry);
    }

    const events = job.events.map(([day, event]) => ({ date: workingDayBy(addDays(today, day)), ...event }));
    return [
        { date: fields.startDate, take: create },
        ...[...logsOf(fields, job, today), ...events].map((event) => ({ date: event.date, take: takerOf(event) })),
    ];
}
