import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

class TransactionalAdapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
        return true;
    }
}

/** Kysely's own SQLite driver prepares a statement anew on every run; this one keeps them. */
function cachingDriver(sqlite) {
    const statements = new LRUCache({ max: 500, memoMethod: (sql) => sqlite.prepare(sql) });
    const connection = {
        async executeQuery({ sql, parameters }) {
            const statement = statements.memo(sql);
            if (statement.reader) return { rows: statement.all(parameters) };
            return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
        },
    };

    // There is one connection, and a transaction holds it to its end: no reader sees an uncommitted row.
    const waiting = [];
    let held = false;

    return {
        async init() {},
        async acquireConnection() {
            if (held) await new Promise((resolve) => waiting.push(resolve));
            held = true;
            return connection;
        },
        async releaseConnection() {
            held = waiting.length > 0;
            waiting.shift()?.();
        },
        async beginTransaction() {
            statements.memo('begin immediate').run();
        },
        async commitTransaction() {
            statements.memo('commit').run();
        },
        async rollbackTransaction() {
            // After a full disk or an I/O error SQLite has already rolled back.
            if (sqlite.inTransaction) statements.memo('rollback').run();
        },
        async destroy() {
            sqlite.close();
        },
    };
}

export const sqliteDialect = (sqlite) => ({
    createDriver: () => cachingDriver(sqlite),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
});
