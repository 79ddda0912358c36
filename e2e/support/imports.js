import { invoiceXml, OUR_FIRM, zipOf } from '../../scripts/demo/invoiceFiles.js';
import { CARRIER, GLAZIER } from '../../server/test/support/imports.js';
import { invoice, order } from '../../server/test/support/money.js';
import { openFirm } from '../../server/test/support/people.js';
import { button } from './steps.js';

const FRAMES = { name: 'Profili Alpini S.p.A.', vat: '03330000044' };
const TELEPHONE = { name: 'Telefonia Esempio S.p.A.', vat: '04440000055' };
const SUPPLIES = [
    [GLAZIER, 'material', { 'Vetrocamere basso emissive': 70, Distanziali: 30 }],
    [CARRIER, 'transport', { 'Consegna in cantiere': 40 }],
];
const JOBS = ['Villa Bianchi', 'Scuola Verdi', 'Condominio Le Terrazze sul Lago di Como'];

/** `files` maps names to their content. */
export const pickFiles = async (page, files) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Scegli i file').click();
    const payloadOf = ([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
    await (await chooser).setFiles(Object.entries(files).map(payloadOf));
};

export const tick = (page, name) => page.getByRole('checkbox', { name }).first().click();

export const showGroup = (page, name) => page.getByRole('radio', { name }).click();

/**
 * A firm with three jobs, and a ZIP of its month: 120 invoices, of which 4 have been typed already and 9 name no job,
 * with one of its own sales and a damaged file.
 */
export const openFirmWithMonth = async (server) => {
    const firm = await openFirm(server);
    const { owner, team, entriesUrl, addProject } = firm;
    const school = await addProject({ name: JOBS[1], client: 'Comune di Erba' });
    await addProject({ name: JOBS[2], client: 'Amministrazione Riva' });
    await owner.post(entriesUrl, order(5000, { supplier: 'Profili Alpini', description: 'Telai in alluminio' }));

    const supplies = [];
    for (let number = 1; number <= 118; number++) {
        const [from, category, lines] = SUPPLIES[number % 2];
        const date = `2027-02-${String(1 + (number % 28)).padStart(2, '0')}`;
        const purpose = number > 110 ? undefined : `Cantiere ${JOBS[number % 3]}`;
        supplies.push({ from, number, date, purpose, lines: { ...lines, Imballo: number / 100 } });
        if (number <= 4)
            await owner.post(
                entriesUrl,
                invoice(number, { supplier: from.name, documentNumber: `${number}`, category }),
            );
    }
    const last = { date: '2027-03-01', number: 1 };
    const documents = [
        { ...last, from: FRAMES, lines: { 'Saldo dei telai per Villa Bianchi': 5400 } },
        { ...last, from: TELEPHONE, lines: { Canone: 59.9 } },
        { ...last, from: OUR_FIRM, to: CARRIER, lines: { Serramenti: 9000 } },
        ...supplies,
    ];
    const files = Object.fromEntries(documents.map((fields, place) => [`IT_${place}.xml`, invoiceXml(fields)]));
    const month = { 'febbraio.zip': zipOf({ ...files, 'rotta.xml': files['IT_0.xml'].slice(0, 500) }) };
    return { ...firm, school, month, importing: { as: owner, team, path: `team/${team.id}/importa` } };
};
