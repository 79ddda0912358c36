import { buildServer } from '../app.js';
import { OperatorError } from '../errors.js';
import { outboxDir } from '../mail/mailer.js';
import { keepHeapSmall } from '../smallHeap.js';

export async function serve({ settings }) {
    keepHeapSmall();
    const server = await buildServer({ settings });
    const address = await server.listen({ port: settings.port, host: settings.host }).catch(async (error) => {
        await server.close();
        throw new OperatorError(
            `Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set PORT or HOST.`,
        );
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.close());

    console.log(`Open the app at ${address}/app/`);
    console.log(`Data is kept in ${settings.databaseUrl ? 'PostgreSQL, and snapshots in ' : ''}${settings.dataDir}`);
    if (!settings.smtpUrl) console.log(`SMTP_URL is not set, so mail is written to ${outboxDir(settings.dataDir)}`);
}
