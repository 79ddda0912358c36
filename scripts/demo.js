// Starts a server of its own on a throw-away folder, filled with a firm and its jobs.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { romeDateAt } from '../domain/dates.js';
import { outboxDir } from '../server/mail/mailer.js';
import { PASSWORD, PEOPLE } from './demo/firm.js';
import { buildDemo } from './demo/index.js';
import { writeSampleFiles } from './demo/sampleFiles.js';

// Not the real server's port: a browser keeps its sign-in and unsent entries by address.
const { PORT = '3100', HOST = '127.0.0.1' } = process.env;

const dataDir = mkdtempSync(join(tmpdir(), 'window-project-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

const server = await buildDemo({ dataDir });
const sampleFiles = await writeSampleFiles(dataDir, romeDateAt(new Date()));
const address = await server.listen({ port: Number(PORT), host: HOST }).catch((error) => {
    console.error(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set PORT or HOST.`);
    process.exit(1);
});

console.log(`Open the demo at ${address}/app/ and sign in with the password "${PASSWORD}" as`);
for (const { email, role } of Object.values(PEOPLE)) console.log(`  ${email.padEnd(28)}${role}`);
console.log('To try "Importa costi", choose');
for (const file of sampleFiles) console.log(`  ${file}`);
console.log(`Mail is written to ${outboxDir(dataDir)}`);
console.log('Ctrl+C stops the demo and removes its data.');
