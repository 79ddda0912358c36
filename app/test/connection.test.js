import { answer, network, timeOut } from './support/network';
import { onlineManager } from '@tanstack/react-query';
import { currentTrouble, noteServerAnswered, probeServer } from '../src/api/connection';
import { publicRequest } from '../src/api/http';

const page = (status) => () => ({ status, headers: { 'content-type': 'text/html' }, data: '<h1>Benvenuto</h1>' });

const state = () => [currentTrouble(), onlineManager.isOnline()];

afterEach(noteServerAnswered);

test.each([
    ['no signal', timeOut, ['offline', false], /Controlla la connessione/],
    ['a Wi-Fi portal', page(200), ['offline', false], /Controlla la connessione/],
    ['a proxy whose server is down', page(502), ['serverFault', false], /ha un guasto/],
    ['a database that is down', () => answer(503, 'unavailable'), ['serverFault', false], /unavailable/],
    ['a full disk', () => answer(507, 'storage_full'), ['serverFull', true], /storage_full/],
])('a request and the probe agree about %s, until it is over', async (_, intercept, expected, words) => {
    network.intercept = intercept;
    await expect(publicRequest({ method: 'post', url: '/teams' })).rejects.toThrow(words);
    expect(state()).toEqual(expected);
    await probeServer();
    expect(state()).toEqual(expected);
    network.intercept = null;
    await probeServer();
    expect(state()).toEqual([null, true]);
});

test('an answer that needed no room does not end a full disk', async () => {
    network.intercept = ({ url }, deliver) => (url === '/me' ? deliver() : answer(507, 'storage_full'));
    await probeServer();
    await expect(publicRequest({ url: '/me' })).rejects.toMatchObject({ status: 401 });
    expect(currentTrouble()).toBe('serverFull');
});
