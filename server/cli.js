#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { explained } from './commands/faults.js';
import { HELP } from './commands/help.js';
import { serve } from './commands/serve.js';
import * as snapshots from './commands/snapshots.js';
import { OperatorError } from './errors.js';
import { readSettings } from './settings.js';

const OPTIONS = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
    owner: { type: 'string' },
};

const COMMANDS = {
    '': { run: serve },
    'snapshot make': { run: snapshots.make, most: 1 },
    'snapshot list': { run: snapshots.list, most: 1 },
    'snapshot verify': { run: snapshots.verify, most: Infinity },
    'snapshot restore': { run: snapshots.restore, least: 1, most: 1, takesOwner: true },
};

async function main() {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (values.help) return console.log(HELP);
    if (values.version)
        return console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);

    const { run, least = 0, most = 0, takesOwner } = COMMANDS[positionals.slice(0, 2).join(' ')] ?? {};
    const operands = positionals.slice(2);
    if (!run || operands.length < least || operands.length > most || (values.owner && !takesOwner)) {
        throw new OperatorError(`Cannot run "${process.argv.slice(2).join(' ')}". See --help.`);
    }
    await run({ settings: readSettings(process.env), clock: () => new Date() }, operands, values);
}

await main().catch((error) => {
    console.error(explained(error));
    process.exitCode = 1;
});
