// Invented FatturaPA files, for the demo, the tests and the benchmark. They hold what an import reads, and little else.
import { strToU8, zipSync } from 'fflate';

export const OUR_FIRM = { name: 'Serramenti Esempio S.r.l.', vat: '09990000011' };

const escaped = (text) => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** An object as elements: a list repeats its element, and `undefined` leaves it out. */
const elementsOf = (content) =>
    typeof content !== 'object'
        ? escaped(content)
        : Object.entries(content)
              .flatMap(([name, value]) =>
                  [value ?? []].flat().map((item) => `<${name}>${elementsOf(item)}</${name}>\n`),
              )
              .join('');

const decimal = (euros) => (typeof euros === 'number' ? euros.toFixed(2) : euros);

const taxIdOf = ({ vat, country = 'IT' }) => ({ IdFiscaleIVA: { IdPaese: country, IdCodice: vat } });

const partyOf = (party) => ({ DatiAnagrafici: { ...taxIdOf(party), Anagrafica: { Denominazione: party.name } } });

const generalOf = ({ type = 'TD01', currency = 'EUR', date, number, total, purpose, references }) => ({
    DatiGeneraliDocumento: {
        TipoDocumento: type,
        Divisa: currency,
        Data: date,
        Numero: number,
        ImportoTotaleDocumento: decimal(total),
        Causale: purpose,
    },
    ...references,
});

/** `lines` maps descriptions to euros, and `taxable` lists the summaries, which are the lines' sum unless given. */
function bodyOf({
    lines,
    taxable = [Object.values(lines).reduce((sum, euros) => sum + euros)],
    attachment,
    ...general
}) {
    return {
        DatiGenerali: generalOf({ total: 1.22 * taxable.reduce((sum, euros) => sum + Number(euros), 0), ...general }),
        DatiBeniServizi: {
            DettaglioLinee: Object.entries(lines).map(([Descrizione, euros], index) => ({
                NumeroLinea: index + 1,
                Descrizione,
                PrezzoUnitario: decimal(euros),
                PrezzoTotale: decimal(euros),
                AliquotaIVA: '22.00',
            })),
            DatiRiepilogo: taxable.map((euros) => ({
                AliquotaIVA: '22.00',
                ImponibileImporto: decimal(euros),
                Imposta: decimal(0.22 * euros),
            })),
        },
        Allegati: attachment && { NomeAttachment: 'fattura.pdf', Attachment: attachment },
    };
}

const documentOf = (root, version, content) =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<p:${root} xmlns:p="http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/${version}">\n${elementsOf(content)}</p:${root}>\n`;

/** One invoice, or with `more` a lot. */
export const invoiceXml = ({ from, to = OUR_FIRM, ...first }, ...more) =>
    documentOf('FatturaElettronica', 'v1.2', {
        FatturaElettronicaHeader: { CedentePrestatore: partyOf(from), CessionarioCommittente: partyOf(to) },
        FatturaElettronicaBody: [first, ...more].map(bodyOf),
    });

export const simplifiedInvoiceXml = ({ from, goods, ...general }) =>
    documentOf('FatturaElettronicaSemplificata', 'v1.0', {
        FatturaElettronicaHeader: {
            CedentePrestatore: { ...taxIdOf(from), Denominazione: from.name },
            CessionarioCommittente: { IdentificativiFiscali: taxIdOf(OUR_FIRM) },
        },
        FatturaElettronicaBody: { DatiGenerali: generalOf(general), DatiBeniServizi: goods },
    });

/** `files` maps names to text or bytes. */
export function zipOf(files, options) {
    const entries = Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
    ]);
    return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: '2027-01-01', ...options }));
}
