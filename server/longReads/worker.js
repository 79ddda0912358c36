import { workerData } from 'piscina';
import { openDatabase } from '../db/index.js';
import { createDaysCache } from '../projects/days.js';
import { LONG_READS } from './reads.js';

let opening;

export default async function serveLongRead({ name, instant, input, output }) {
    opening ??= openDatabase(workerData, 'reader');
    const database = await opening.catch((error) => {
        opening = undefined;
        throw error;
    });
    await database.readAtOneInstant(async (db) => {
        const pieces = await LONG_READS[name]({ ...instant, db, daysCache: createDaysCache({ max: 1 }) }, input);
        await ReadableStream.from(pieces).pipeTo(output);
    });
}
