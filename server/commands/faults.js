import { isDiskFull } from '../db/faults.js';
import { OperatorError } from '../errors.js';

const ADDON = 'better-sqlite3-multiple-ciphers';

const NO_ADDON = `The SQLite addon is not built for this version of Node.js. npm 12 builds it only once its install script is approved.
In the folder where you ran npm install, run:
  npm pkg set --json allowScripts.${ADDON}=true
  npm rebuild ${ADDON}`;

const NO_ROOM = 'The disk that holds the data is full, or cannot be written. Free some space and try again.';

// A quota or a limit on the size of files gives these.
const WRITE_REFUSED = ['EFBIG', 'SQLITE_IOERR_WRITE'];

const causesOf = (error) => (error ? [error, ...causesOf(error.cause)] : []);

/** What to print of an error: words where the operator can act on it, and otherwise all of it, with its stack. */
export function explained(error) {
    if (/Could not locate the bindings file|NODE_MODULE_VERSION/.test(error.message)) return NO_ADDON;
    const failedWrite = causesOf(error).find((cause) => isDiskFull(cause) || WRITE_REFUSED.includes(cause.code));
    if (failedWrite) return `${NO_ROOM} (${failedWrite.code})`;
    const isActionable = error instanceof OperatorError || error.syscall || /^ERR_PARSE_ARGS/.test(error.code);
    return isActionable ? error.message : error;
}
