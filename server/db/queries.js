import { sql, SqliteAdapter } from 'kysely';
import { extended } from '../../domain/records.js';

class Slot {
    constructor(name) {
        this.name = name;
    }
}

/** `{ name, isCommand }` by the text of each statement that is compiled once, for PostgreSQL's connections. */
export const knownStatements = new Map();

/** `isCommand` says that nobody reads its result. */
export function known(compiled, { isCommand = false } = {}) {
    // Without a name it is planned for its own values: a page of a huge project must not get the plan of a small one.
    const name = compiled.sql.includes(' order by ') ? undefined : `statement${knownStatements.size}`;
    if (!knownStatements.has(compiled.sql)) knownStatements.set(compiled.sql, { name, isCommand });
    return compiled;
}

/**
 * Turns `build(db, slots)` into `(db, values) => rows`, compiled once and re-run with new values. `slots` has a
 * placeholder for each value that is not `undefined`, so `build` may branch on which are there, never on what they hold.
 */
export function manyRows(build, options) {
    const byDialect = new WeakMap();
    return async (db, values = {}) => {
        const { adapter } = db.getExecutor();
        if (!byDialect.has(adapter)) byDialect.set(adapter, new Map());
        const variants = byDialect.get(adapter);
        const names = Object.keys(values).filter((name) => values[name] !== undefined);
        const variant = names.join();
        if (!variants.has(variant)) {
            const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
            variants.set(variant, known(build(db, slots).compile(), options));
        }
        const compiled = variants.get(variant);
        const parameters = compiled.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
        return (await db.executeQuery(extended(compiled, { parameters }))).rows;
    };
}

export function oneRow(build) {
    const run = manyRows(build);
    return async (db, values) => (await run(db, values))[0];
}

/** A statement that returns nothing. In a transaction, its failure may be thrown by a later one. */
export const command = (build) => manyRows(build, { isCommand: true });

export const insertInto = (table) => command((db, row) => db.insertInto(table).values(row));

export const updateById = (table) =>
    command((db, { id, ...changes }) => db.updateTable(table).set(changes).where('id', '=', id));

export const deleteBy = (table, ...columns) =>
    command((db, slots) => columns.reduce((query, name) => query.where(name, '=', slots[name]), db.deleteFrom(table)));

/** Holds a row until the transaction ends. On SQLite the transaction already holds them all. */
export function lockById(table) {
    const lock = command((db, { id }) => db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate());
    return (db, values) => (db.getExecutor().adapter instanceof SqliteAdapter ? undefined : lock(db, values));
}

export const countAs = (name) => (eb) => eb.fn.countAll().as(name);

/** SQLite plans a statement anew on every run when a bare parameter is its limit or could pick a partial index. */
export const opaqueInteger = (value) => sql`cast(${value} as integer)`;
