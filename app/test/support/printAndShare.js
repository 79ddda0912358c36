// expo-print and expo-sharing over the stand-in file system. Import it before the app.
import { Buffer } from 'node:buffer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { disk, File, Paths } from './fileSystem';

jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** What the share sheet was given, with the bytes that the receiving app would read. */
export const shared = [];

/** The "PDF" holds the page's HTML. */
export const printInto =
    (folder = Paths.cache) =>
    async ({ html, base64 }) => {
        const uri = `${folder}/Print/1.pdf`;
        disk.set(uri, Buffer.from(html));
        return { uri, ...(base64 && { base64: disk.get(uri).toString('base64') }) };
    };

beforeEach(() => {
    disk.clear();
    disk.isFull = false;
    shared.length = 0;
    printToFileAsync.mockReset().mockImplementation(printInto());
    shareAsync.mockReset().mockImplementation(async (uri, options) => {
        if (!new File(uri).exists) throw new Error('Not allowed to read file under given URL.');
        shared.push({ uri, ...options, bytes: disk.get(uri) });
    });
});
