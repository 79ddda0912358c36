// The cache on the device is a stored format. An app updated at home must still open its jobs on a site without signal,
// so an earlier format is upgraded and not thrown away. Change an answer's shape, and this needs a new step.
import { economicOf } from '../../../domain/kpis/economic';
import { withProjectDefaults } from '../../../domain/schemas/project';
import { totalsFromNamed } from '../../../domain/totals';

export const CACHE_FORMAT = '2';

const sumsOfFormat1 = ({ economic, productivity }) => ({
    units: productivity.units,
    seconds: Math.round(productivity.hours * 3600),
    ...Object.fromEntries(
        economic.byCategory.flatMap((row) =>
            ['actualCents', 'expectedCents', 'varianceCents'].map((name) => [`${row.category}.${name}`, row[name]]),
        ),
    ),
});

// What format 1 did not hold is left out until the next answer: the forecast's trend, and its past months.
const dashboardOfFormat1 = (dashboard) => {
    const { kpis, today } = dashboard;
    const [project, sums] = [withProjectDefaults(dashboard.project), sumsOfFormat1(kpis)];
    const computed = economicOf(project, totalsFromNamed(sums), today);
    const economic = { ...computed, ...kpis.economic, byCategory: computed.byCategory, forecastTrend: null };
    return { ...dashboard, project, sums, kpis: { ...kpis, economic } };
};

// Lists of entries and members are read again, since only the server knows their versions and links.
const fromFormat1 = (queries) =>
    queries
        .filter(({ queryKey }) => !['entries', 'entry', 'economics', 'members'].includes(queryKey[2]))
        .map(({ state, ...query }) => {
            const data = query.queryKey[2] === 'dashboard' ? dashboardOfFormat1(state.data) : state.data;
            return { ...query, state: { ...state, data, isInvalidated: true } };
        });

/** A cache of a later format keeps its number, and is discarded for it. */
export const upgradedCache = (stored) =>
    stored.buster === '1'
        ? {
              ...stored,
              buster: CACHE_FORMAT,
              clientState: { mutations: [], queries: fromFormat1(stored.clientState.queries) },
          }
        : stored;
