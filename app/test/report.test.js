import { printInto, shared } from './support/printAndShare';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { withEntryDefaults } from '../../domain/entries';
import { AUDIENCE_SECTIONS, reportOf } from '../../domain/report';
import { checkProject, withProjectDefaults } from '../../domain/schemas/project';
import condominium from '../../domain/test/condominium.json';
import { daysOf } from '../../domain/totals';
import { REPORT_SECTIONS } from '../../domain/vocabulary';
import { addExport, recordExportFile } from '../src/api/exports';
import { endSession, keepTokens } from '../src/api/session';
import { blankChoiceOf, choiceRulesOf } from '../src/forms/exportForm';
import { documentOf } from '../src/report/document';
import { exportReport, shareAgain } from '../src/report/exporting';
import { html } from '../src/report/html';
import { cleanTyped } from '../src/utils/typedValues';
import { disk } from './support/fileSystem';

jest.mock('../src/api/exports');
jest.mock('../src/api/projects', () => ({ readEconomics: async () => ({ changes: [] }) }));

const today = '2027-05-19';
const project = { id: 'p1', completedOn: null, ...withProjectDefaults(checkProject(condominium.project)) };
const entries = condominium.entries.map((entry, seq) =>
    withEntryDefaults({ description: '', varianceCents: 0, openCents: 0, ...entry, seq }),
);
const APRIL = { periodFrom: '2027-04-01', periodTo: '2027-04-30' };
const STORED = 'file:///cache/reports/e1/Report_Condominio-Aurora_2027-04-01_2027-04-30_Uso-interno.pdf';

const answerTo = ({ periodFrom, periodTo, sections }, changes) => {
    const costs = entries.filter(({ kind, date }) => kind === 'cost' && date >= periodFrom && date <= periodTo);
    return {
        ...{ id: 'e1', projectId: 'p1', createdBy: 'anna', createdByName: 'Anna', createdAt: `${today}T08:00:00Z` },
        ...{ teamName: 'Cantiere Nord', periodFrom, periodTo, sections },
        ...reportOf(
            { project: { ...project, ...changes }, days: daysOf(entries), changes: [], today },
            { periodTo, sections },
        ),
        ...(sections.includes('costTable') && {
            costs,
            costTotals: { actualCents: 0, estimatedCents: 0, expectedCents: 0 },
        }),
    };
};

const chosen = (fields, dashboard = { project, today }) => {
    const typed = { ...blankChoiceOf(dashboard), audience: 'internal', sections: REPORT_SECTIONS, ...fields };
    return cleanTyped(typed, choiceRulesOf(dashboard)(typed)).value;
};

const exportApril = () => exportReport('p1', chosen({ period: 'previousMonth' }));

beforeEach(async () => {
    addExport.mockReset().mockImplementation(async (_, request) => answerTo(request));
    recordExportFile.mockReset().mockResolvedValue();
    await keepTokens({ accessToken: `.${btoa('{"sub":"anna","iat":0,"exp":900}')}.`, refreshToken: 'refresh' });
});

test('check 10: last month’s report is printed on A4, stored under its name and shared', async () => {
    await exportApril();

    expect(addExport).toHaveBeenCalledWith('p1', {
        ...APRIL,
        audience: 'internal',
        sections: expect.arrayContaining(REPORT_SECTIONS),
    });
    expect(printToFileAsync.mock.calls).toEqual([[expect.objectContaining({ width: 595, height: 842 })]]);
    expect(shareAsync.mock.calls).toEqual([[STORED, expect.objectContaining({ mimeType: 'application/pdf' })]]);
    expect(recordExportFile).toHaveBeenCalledWith(expect.objectContaining({ id: 'e1' }), STORED);
    for (const title of ['Economia', 'Tempo', 'Produttività', 'Sicurezza', 'Cassa', 'Margine mese per mese']) {
        expect(String(shared[0].bytes)).toContain(`<h2>${title}</h2>`);
    }
});

test('Expo Go on Android, which prints where the app may not read, still shares the report', async () => {
    printToFileAsync.mockImplementation(printInto('file:///expo-go'));
    await exportApril();
    expect(shared[0].uri).toBe(STORED);
    expect(String(shared[0].bytes)).toBe(printToFileAsync.mock.calls[0][0].html);
});

test('a report that did not fit on the disk leaves no empty file to share again', async () => {
    disk.isFull = true;
    await expect(exportApril()).rejects.toThrow('Non riesco a creare o condividere il PDF');
    expect(disk.has(STORED)).toBe(false);
    expect(shared).toEqual([]);
});

test('the last export is shared from its file, and rebuilt once the file is gone', async () => {
    const past = { id: 'e1', projectId: 'p1', ...APRIL, sections: REPORT_SECTIONS };
    await exportApril();
    await shareAgain(past);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);

    disk.clear();
    await shareAgain(past);
    expect(printToFileAsync).toHaveBeenCalledTimes(2);
    expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([STORED, STORED, STORED]);
});

test('signing out removes the stored reports', async () => {
    await exportApril();
    await endSession();
    expect([...disk.keys()]).toEqual([]);
});

test('a report that is printed after the sign-out is neither kept nor shared', async () => {
    printToFileAsync.mockImplementation((options) => endSession().then(() => printInto()(options)));
    await exportApril();
    expect([...disk.keys()]).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
});

test('a failure of the device is told in Italian', async () => {
    printToFileAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(exportApril()).rejects.toThrow('Non riesco a creare o condividere il PDF');
});

test('the report is shared even if the server does not hear of its file', async () => {
    recordExportFile.mockRejectedValue(new Error('Unreachable'));
    await exportApril();
    expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('the whole of an overdue project runs to today', () => {
    expect(chosen({}, { project, today: '2027-07-02' })).toMatchObject({
        periodFrom: '2027-03-01',
        periodTo: '2027-07-02',
    });
});

test.each(REPORT_SECTIONS)('the section %s is drawn alone, with no hole in its text', (name) => {
    const { html: page } = documentOf({ ...answerTo({ ...APRIL, sections: [name] }), changes: [] }, 'internal');
    expect(page).toContain('<h2>');
    expect(page).not.toMatch(/undefined|NaN|\[missing|\[object/);
});

test.each([
    ['../Città: D’Amico/<b>', 'Report_Citta-D-Amico-b_2027-04-01_2027-04-30'],
    ['窓', 'Report_2027-04-01_2027-04-30'],
])('the project %s gives a safe file name', (name, expected) => {
    expect(documentOf(answerTo({ ...APRIL, sections: AUDIENCE_SECTIONS.client }, { name }), 'client').name).toBe(
        expected,
    );
});

test('the html tag escapes every value but its own markup', () => {
    // prettier-ignore
    const markup = html`<p title="${'"'}">${['<b>&', html`<br>`, 0, null, false, { source: '<i>', toString: () => 'x' }]}</p>`;
    expect(markup.source).toBe('<p title="&quot;">&lt;b&gt;&amp;<br>0x</p>');
});
