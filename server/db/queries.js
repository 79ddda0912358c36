import { sql } from 'kysely';

class Slot {
    constructor(name) {
        this.name = name;
    }
}

/**
 * Turns `build(db, slots)` into `(db, values) => rows`, compiled once and re-run with new values. `slots` has a
 * placeholder for each value that is not `undefined`, so `build` may branch on which are there, never on what they hold.
 */
export function manyRows(build) {
    const byDialect = new WeakMap();
    return async (db, values = {}) => {
        const { adapter } = db.getExecutor();
        if (!byDialect.has(adapter)) byDialect.set(adapter, new Map());
        const variants = byDialect.get(adapter);
        const names = Object.keys(values).filter((name) => values[name] !== undefined);
        const variant = names.join();
        if (!variants.has(variant)) {
            variants.set(variant, build(db, Object.fromEntries(names.map((name) => [name, new Slot(name)]))).compile());
        }
        const compiled = variants.get(variant);
        const parameters = compiled.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
        return (await db.executeQuery({ ...compiled, parameters })).rows;
    };
}

export function oneRow(build) {
    const run = manyRows(build);
    return async (db, values) => (await run(db, values))[0];
}

/** A write that returns nothing. */
export const command = manyRows;

export const insertInto = (table) => command((db, row) => db.insertInto(table).values(row));

export const updateById = (table) =>
    command((db, { id, ...changes }) => db.updateTable(table).set(changes).where('id', '=', id));

export const upsertInto = (table, keyColumns) =>
    command((db, row) =>
        db
            .insertInto(table)
            .values(row)
            .onConflict((clash) => clash.columns(keyColumns).doUpdateSet(row)),
    );

/** Deletes the rows whose `columns` equal the values given. */
export const deleteBy = (table, ...columns) =>
    command((db, slots) => columns.reduce((query, name) => query.where(name, '=', slots[name]), db.deleteFrom(table)));

/** Holds a row until the transaction ends, in the one way that SQLite and PostgreSQL share. */
export const lockById = (table) =>
    command((db, { id }) =>
        db
            .updateTable(table)
            .set((eb) => ({ createdAt: eb.ref('createdAt') }))
            .where('id', '=', id),
    );

export const countAs = (name) => (eb) => eb.fn.countAll().as(name);

/** SQLite plans a statement anew on every run when a bare parameter is its limit or could pick a partial index. */
export const opaqueInteger = (value) => sql`cast(${value} as integer)`;
