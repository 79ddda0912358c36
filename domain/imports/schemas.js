import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { choice, crossRule, flag, optionalText, text, uuid, versionNumber } from '../schemas/fields.js';
import { columnsIn, VAT_RATES } from './columns.js';
import { firmKeyOf, vatKeyOf } from './identity.js';
import { IMPORT_LIMITS } from './limits.js';

const vatNumberProblem = (typed) =>
    typed !== '' &&
    !/^(IT)?\d{11}$|^(?!IT)[A-Z]{2}[A-Z\d]{5,13}$/i.test(typed.replace(/[\s.-]/g, '')) &&
    'Una partita IVA italiana ha 11 cifre';

export const vatNumber = () =>
    text(0, LIMITS.supplierVat)
        .transform((value) => (value === '' ? null : value))
        .nullable()
        .test(crossRule(vatNumberProblem));

export const previewOptionsSchema = object({
    name: text(0, 1000).default('File'),
    projectId: uuid().optional(),
    sheet: text(0, IMPORT_LIMITS.fileName).optional(),
    columns: text(0, 500)
        .test(crossRule((parameter) => !columnsIn(parameter) && 'Indica le colonne come date:0,amount:2'))
        .optional(),
    vatRate: choice(VAT_RATES.map(String)).optional(),
    vatNumber: vatNumber().optional(),
    compare: choice(['true', 'false']).optional(),
});

export const importSchema = object({
    id: uuid(),
    name: optionalText(IMPORT_LIMITS.fileName),
    version: versionNumber().optional(),
});

const unnamedProblem = (supplier, { supplierVat }) =>
    !firmKeyOf(supplier) && !(typeof supplierVat === 'string' && vatKeyOf(supplierVat)) && 'Indica il fornitore';

export const supplierChoiceSchema = object({
    supplier: optionalText(LIMITS.supplier).test(crossRule(unnamedProblem)),
    supplierVat: optionalText(LIMITS.supplierVat),
    ignored: flag(),
});
