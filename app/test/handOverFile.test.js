import { shared } from './support/printAndShare';
import { endSession, keepTokens } from '../src/api/session';
import { handOverFile } from '../src/device/handOverFile';
import { disk } from './support/fileSystem';

const FILE = { name: 'dati.json', mimeType: 'application/json', UTI: 'public.json', title: 'I miei dati' };

const signInAs = (sub) =>
    keepTokens({ accessToken: `.${btoa(JSON.stringify({ sub, iat: 0, exp: 900 }))}.`, refreshToken: 'refresh' });

beforeEach(() => signInAs('anna'));

test('text and bytes reach the share sheet whole, under a name used before', async () => {
    await handOverFile(FILE, '{"name":"Niccolò"}');
    await handOverFile(FILE, Uint8Array.of(0x50, 0x4b, 0, 0xff));
    expect(shared[0]).toMatchObject({
        uri: 'file:///cache/outbox/dati.json',
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: 'I miei dati',
    });
    expect(String(shared[0].bytes)).toBe('{"name":"Niccolò"}');
    expect([...shared[1].bytes]).toEqual([0x50, 0x4b, 0, 0xff]);
});

test('a name is never a path', async () => {
    await handOverFile({ ...FILE, name: '../Scala A/B.xlsx' }, '');
    expect(shared[0].uri).toBe('file:///cache/outbox/..-Scala A-B.xlsx');
});

test.each([
    ['signs out', endSession],
    ['gives way to another', () => signInAs('bruno')],
])('the files stay until the account %s', async (_, leave) => {
    await handOverFile(FILE, '{}');
    await signInAs('anna');
    expect(disk.has(shared[0].uri)).toBe(true);
    await leave();
    expect([...disk.keys()]).toEqual([]);
});

test('a full disk shares nothing', async () => {
    disk.isFull = true;
    await expect(handOverFile(FILE, '{}')).rejects.toThrow('No space');
    expect(shared).toEqual([]);
});
