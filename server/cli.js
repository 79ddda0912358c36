#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { buildServer } from './app.js';
import { StartupError } from './errors.js';
import { outboxDir } from './mail/mailer.js';
import { readSettings } from './settings.js';

const HELP = `Usage: window-project-dashboard [--help]

Starts the server and serves the web app. Settings come from the environment:

  PORT, HOST          where to listen (3000, 127.0.0.1)
  DATA_DIR            the database, the outbox and the generated key (your data folder)
  DATA_KEY            encrypts the data, at least 32 characters (generated into DATA_DIR/data.key)
  SMTP_URL            smtp:// or smtps:// address of the mail server (unset: mail goes to DATA_DIR/outbox)
  MAIL_FROM           the sender of mail
  PUBLIC_URL          the server's address as users reach it, for the link in invites
  TRUST_PROXY         addresses of the reverse proxies in front, comma-separated (none)
  PUSH_URL            the push relay's address (unset: nothing is pushed to closed apps)
  PUSH_ACCESS_TOKEN   the relay's access token, if it asks for one
  TRIAL_DAYS          length of the free trial (14)
  PRICE_CENTS         the weekly price shown (499)
  RATE_LIMIT          on or off (on)
  LOG_LEVEL           silent, error, warn or info, which logs each request (warn)`;

async function serve() {
    const settings = readSettings(process.env);
    const server = await buildServer({ settings });
    const address = await server.listen({ port: settings.port, host: settings.host }).catch(async (error) => {
        await server.close();
        throw new StartupError(`Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set PORT or HOST.`);
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.close());

    console.log(`Open the app at ${address}/app/`);
    console.log(`Data is kept in ${settings.dataDir}`);
    if (!settings.smtpUrl) console.log(`SMTP_URL is not set, so mail is written to ${outboxDir(settings.dataDir)}`);
}

try {
    const { values } = parseArgs({ options: { help: { type: 'boolean', short: 'h' } } });
    if (values.help) console.log(HELP);
    else await serve();
} catch (error) {
    const isActionable = error instanceof StartupError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isActionable ? error.message : error);
    process.exitCode = 1;
}
