// Starts the server on the LAN and Expo with the app pointed at it. Scan the QR code with Expo Go.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expoGoCommand, ROOT } from './expo.js';

// Home and office routers hand out 192.168 addresses; the others often belong to a VPN or to containers.
const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
const address = addresses.find((candidate) => candidate.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:${process.env.PORT || 3000}`;
console.log(`The phone will reach the server at ${serverUrl}. Set EXPO_PUBLIC_API_URL if that address is wrong.`);
console.log('docs/phone.md says where to get the right Expo Go, and how to sign in for an iPhone.');

const children = [
    spawn(process.execPath, [join(ROOT, 'server/cli.js')], {
        stdio: ['ignore', 1, 2],
        env: { HOST: '0.0.0.0', ...process.env },
    }),
    spawn(...expoGoCommand(serverUrl, process.argv.slice(2))),
];

const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
    child.on('exit', (code) => {
        process.exitCode ||= code ?? 0;
        stopBoth();
    });
}
