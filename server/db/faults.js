// SQLite's codes, then PostgreSQL's, then the system's.
const DISK_FULL = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100', 'ENOSPC', 'EDQUOT'];
const LOST_RACE = [
    ...['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_FOREIGNKEY'],
    ...['23505', '23503'],
];
const OUT_OF_REACH =
    /^(SQLITE_(IOERR|CANTOPEN)|08|57P0|53300|55000|3D000|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND)/;
// The pg package gives these no code.
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

export const isDiskFull = ({ code }) => DISK_FULL.includes(code);

export const isLostRace = ({ code }) => LOST_RACE.includes(code);

export const isOutOfReach = ({ code, message }) => OUT_OF_REACH.test(code) || LOST_CONNECTION.test(message);
