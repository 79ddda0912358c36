// FatturaPA, ordinary and simplified, as cost rows.
import { yearOf } from '../../../domain/dates.js';
import { vatKeyOf } from '../../../domain/imports/identity.js';
import { LIMITS } from '../../../domain/limits.js';
import { sumOf } from '../../../domain/records.js';
import { isUsableDate } from '../../../domain/schemas/fields.js';
import { otherCurrency, Unreadable, ZERO_AMOUNT } from './faults.js';
import { centsIn, shortened, tidied } from './text.js';
import { rootOf } from './xml.js';

const CREDIT_NOTES = ['TD04', 'TD08'];
const FOREIGN_PURCHASES = ['TD17', 'TD18', 'TD19'];
const NOT_COSTS = {
    TD16: 'È un’integrazione per inversione contabile (TD16): il costo è nella fattura del fornitore',
    TD21: 'È un’autofattura per splafonamento (TD21), non un costo',
    TD22: 'È un’estrazione da deposito IVA (TD22): il costo è nella fattura del fornitore',
    TD23: 'È un’estrazione da deposito IVA (TD23): il costo è nella fattura del fornitore',
    TD27: 'È una fattura per autoconsumo o omaggi (TD27), non un costo',
};
const SERVICE_FILE = /^(Ricevuta|Notifica|Attestazione|Metadati|FileMetadati|Scarto)/i;
const REFERENCES = ['DatiOrdineAcquisto', 'DatiContratto', 'DatiConvenzione', 'DatiRicezione'];

const LINES_KEPT = 200;
const LINE_LENGTH = 80;
const DESCRIPTION_LENGTH = 160;
const CITATIONS_KEPT = 20;

const listOf = (node) => [node ?? []].flat();

const textOf = (node) => (typeof node === 'string' ? tidied(node) : '');

const decimalIn = (node) => (/^[-+]?(\d+\.?\d*|\.\d+)$/.test(textOf(node)) ? Number(node) : NaN);

const amountIn = (node) => (Number.isNaN(decimalIn(node)) ? NaN : centsIn(decimalIn(node)));

const dateIn = (node) => [textOf(node).slice(0, 10)].find(isUsableDate) ?? null;

function partyIn(node) {
    const details = node?.DatiAnagrafici ?? node?.IdentificativiFiscali ?? node ?? {};
    const { Denominazione, Nome, Cognome } = details.Anagrafica ?? node?.AltriDatiIdentificativi ?? details;
    const { IdPaese, IdCodice } = details.IdFiscaleIVA ?? {};
    return {
        name: shortened(textOf(Denominazione) || `${textOf(Nome)} ${textOf(Cognome)}`.trim(), LIMITS.supplier),
        vatNumber: shortened(textOf(IdPaese) + textOf(IdCodice), LIMITS.supplierVat),
    };
}

function netOfSimplified({ Importo, DatiIVA }) {
    const grossCents = amountIn(Importo);
    if (textOf(DatiIVA?.Imposta)) return grossCents - Math.sign(grossCents) * Math.abs(amountIn(DatiIVA.Imposta));
    const rate = textOf(DatiIVA?.Aliquota) ? decimalIn(DatiIVA.Aliquota) : 0;
    return rate >= 0 && !Number.isNaN(grossCents) ? centsIn(grossCents / (100 + rate)) : NaN;
}

const labelsOf = (line) => [
    line.RiferimentoAmministrazione,
    ...listOf(line.AltriDatiGestionali).map((data) => data.RiferimentoTesto),
];

/** `netCents` is NaN when the document does not give it. */
function goodsIn(body, isSimplified) {
    const goods = listOf(body.DatiBeniServizi);
    const lines = (isSimplified ? goods : goods.flatMap((part) => listOf(part.DettaglioLinee))).map((line) => ({
        description: textOf(line.Descrizione),
        amountCents: isSimplified ? netOfSimplified(line) : amountIn(line.PrezzoTotale),
        labels: labelsOf(line).map(textOf),
    }));
    const amounts = isSimplified
        ? lines.map(({ amountCents }) => amountCents)
        : goods.flatMap((part) => listOf(part.DatiRiepilogo)).map((summary) => amountIn(summary.ImponibileImporto));
    return { lines, netCents: amounts.length > 0 ? sumOf(amounts) : NaN };
}

function reasonToSkip({ type, currency, netCents, supplier }, ownVatNumber) {
    if (Object.hasOwn(NOT_COSTS, type)) return NOT_COSTS[type];
    const isOwn = ownVatNumber && vatKeyOf(supplier.vatNumber) === vatKeyOf(ownVatNumber);
    if (isOwn && !FOREIGN_PURCHASES.includes(type)) return 'È una fattura di vendita della tua azienda, non un costo';
    if (currency && currency !== 'EUR') return otherCurrency(shortened(currency, 10));
    return netCents === 0 && ZERO_AMOUNT;
}

const numberIn = (node) => shortened(textOf(node), LIMITS.documentNumber);

function citationsIn({ DatiOrdineAcquisto, DatiFattureCollegate, DatiFatturaRettificata }) {
    const orders = new Set(listOf(DatiOrdineAcquisto).map((order) => numberIn(order.IdDocumento)));
    const invoices = [...listOf(DatiFattureCollegate), ...listOf(DatiFatturaRettificata)].map((cited) => {
        const date = dateIn(cited.Data ?? cited.DataFR);
        return { number: numberIn(cited.IdDocumento ?? cited.NumeroFR), year: date && yearOf(date) };
    });
    return {
        citedOrders: [...orders].filter(Boolean).slice(0, CITATIONS_KEPT),
        citedInvoices: invoices.filter(({ number }) => number).slice(0, CITATIONS_KEPT),
    };
}

const linesToDivide = (priced, netCents) =>
    priced.length < 2 || priced.length > LINES_KEPT
        ? []
        : priced.map(({ description, amountCents }) => ({
              description: shortened(description, LINE_LENGTH),
              amountCents: netCents < 0 ? -amountCents : amountCents,
          }));

function readBody(body, { header, supplier, isSimplified }, ownVatNumber) {
    const general = body.DatiGenerali ?? {};
    const { TipoDocumento, Divisa, Data, Numero, Causale } = general.DatiGeneraliDocumento ?? {};
    const [type, currency] = [TipoDocumento, Divisa].map((node) => textOf(node).toUpperCase());
    const { lines, netCents } = goodsIn(body, isSimplified);
    const date = dateIn(Data);
    const document = {
        date,
        supplier: supplier.name,
        supplierVat: supplier.vatNumber,
        documentNumber: numberIn(Numero),
    };
    const reason = reasonToSkip({ type, currency, netCents, supplier }, ownVatNumber);
    if (reason) return { ...document, reason };

    const isAmount = (cents) => Math.abs(cents) <= LIMITS.cents;
    const priced = lines.filter(({ amountCents }) => amountCents && isAmount(amountCents));
    const purpose = listOf(Causale).map(textOf).join(' ');
    const references = REFERENCES.flatMap((name) => listOf(general[name]))
        .flatMap((reference) => [reference.CodiceCommessaConvenzione, reference.IdDocumento])
        .concat(header.CedentePrestatore?.RiferimentoAmministrazione);
    // The causale is too often a legal notice to describe the cost.
    const goods = [...new Set(priced.map(({ description }) => description))].filter(Boolean).join('; ');
    return {
        ...document,
        description: shortened(goods || purpose, DESCRIPTION_LENGTH),
        actualCents: isAmount(netCents) ? Math.abs(netCents) : 0,
        credit: CREDIT_NOTES.includes(type) || netCents < 0,
        fault:
            (!date && 'La data del documento manca o non è valida') ||
            (!isAmount(netCents) && 'L’imponibile del documento manca o non è valido') ||
            null,
        ...citationsIn(general),
        lines: linesToDivide(priced, netCents),
        mentions: [
            references.map(textOf),
            [purpose],
            lines.flatMap(({ description, labels }) => [description, ...labels]),
        ],
    };
}

/** `{ items, parties }`. An item is a row, or has the `reason` why it is skipped. The parties are the buyer and the seller. */
export function readInvoices(text, ownVatNumber) {
    const [rootName, root] = rootOf(text);
    if (SERVICE_FILE.test(rootName)) {
        return { items: [{ reason: 'È una ricevuta o un file di metadati, non una fattura' }], parties: [] };
    }
    const { FatturaElettronicaHeader: header, FatturaElettronicaBody: bodies } = root;
    if (!header || !bodies) throw new Unreadable('Il file non è una fattura elettronica');
    const supplier = partyIn(header.CedentePrestatore);
    const invoice = { header, supplier, isSimplified: rootName.endsWith('Semplificata') };
    return {
        items: listOf(bodies).map((body) => readBody(body, invoice, ownVatNumber)),
        parties: [partyIn(header.CessionarioCommittente), supplier],
    };
}
