// Many rows to a statement. A statement takes one of a few sizes, so each is still compiled and prepared once.
import { extended } from '../../domain/records.js';
import { known, manyRows } from './queries.js';

const SIZES = [200, 20, 1];

function* batchesOf(items) {
    for (let start = 0; start < items.length;) {
        const size = SIZES.find((candidate) => start + candidate <= items.length);
        yield items.slice(start, (start += size));
    }
}

/** Turns `build(db, values)`, for an `in` list, into `(db, values, giveWay?) => rows` for a list of any length. */
export function overList(build) {
    const run = manyRows((db, slots) => build(db, Object.values(slots)));
    return async (db, values, giveWay) => {
        const rows = [];
        for (const batch of batchesOf(values)) {
            rows.push(...(await run(db, batch)));
            if (giveWay) await giveWay();
        }
        return rows;
    };
}

/** Turns `build(db, rows)`, an insert, into `(db, rows)` for any number of rows with the same columns. */
export function overRows(build) {
    const byDialect = new WeakMap();
    return async (db, rows) => {
        const { adapter } = db.getExecutor();
        if (!byDialect.has(adapter)) byDialect.set(adapter, {});
        for (const batch of batchesOf(rows)) {
            const compiled = (byDialect.get(adapter)[batch.length] ??= known(build(db, batch).compile(), {
                isCommand: true,
            }));
            const parameters = [];
            for (const row of batch) for (const name in row) parameters.push(row[name]);
            await db.executeQuery(extended(compiled, { parameters }));
        }
    };
}
