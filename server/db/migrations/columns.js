// Released migrations are built from these: add to them, and never change what one means.
export const required = (column) => column.notNull();
export const primary = (column) => column.primaryKey().notNull();
export const startingAt = (value) => (column) => column.notNull().defaultTo(value);
export const childOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');

/** `columns` maps each name to `[type, constraint?]`. */
export function createTable(db, name, columns, keyColumns) {
    const table = Object.entries(columns).reduce(
        (builder, [column, [type, constraint]]) => builder.addColumn(column, type, constraint),
        db.schema.createTable(name),
    );
    return (keyColumns ? table.addPrimaryKeyConstraint(`${name}Key`, keyColumns) : table).execute();
}

export const indexOn = (db, table, columns) =>
    db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns);

export const ID = ['text', primary];
export const TEXT = ['text', required];
export const OPTIONAL_TEXT = ['text'];
export const INTEGER = ['bigint', required];
export const FLAG = ['integer', required];
