/** What a spreadsheet's column can hold. */
export const COLUMN_FIELDS = [
    'date',
    'amount',
    'description',
    'project',
    'category',
    'supplier',
    'supplierVat',
    'documentNumber',
    'type',
    'quote',
    'ordered',
    'order',
    'currency',
];

/** What the amounts of a "Totale" column may include, in percent. */
export const VAT_RATES = [0, 22, 10, 5, 4];

/** `{ date: 0, amount: 3 }` as a query parameter: "date:0,amount:3". */
export const columnsParameterOf = (columns) =>
    Object.entries(columns)
        .map((pair) => pair.join(':'))
        .join();

/** The other way, or nothing for a malformed parameter. */
export const columnsIn = (parameter) => {
    const pairs = parameter.split(',').map((pair) => pair.split(':'));
    const isSound = pairs.every(([field, position]) => COLUMN_FIELDS.includes(field) && /^\d{1,3}$/.test(position));
    return isSound ? Object.fromEntries(pairs.map(([field, position]) => [field, Number(position)])) : undefined;
};
