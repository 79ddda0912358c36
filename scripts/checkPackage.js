// Installs the package into an empty project, as the manual says, and uses it. It comes from `npm pack`, from the
// tarball given, or with --git from this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { spawnServer } from '../server/test/support/command.js';
import { openFirm } from '../server/test/support/people.js';
import { ROOT } from './expo.js';

const { values, positionals } = parseArgs({ options: { git: { type: 'boolean' } }, allowPositionals: true });
const { name, version, allowScripts } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
const folder = mkdtempSync(join(tmpdir(), 'wpd-package-'));
const command = join(folder, 'node_modules/.bin', name);
const env = { PATH: process.env.PATH, DATA_DIR: join(folder, 'data'), PORT: '0' };

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'inherit' });
const outputOf = (...args) => execFileSync(command, args, { cwd: folder, env, encoding: 'utf8' });

function source() {
    if (values.git) return ['--allow-git=root', `git+${pathToFileURL(ROOT)}`];
    if (positionals.length > 0) return [resolve(positionals[0])];
    npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return [`./${name}-${version}.tgz`];
}

function install() {
    writeFileSync(join(folder, 'package.json'), '{ "private": true }');
    for (const addon of Object.keys(allowScripts)) npm(folder, 'pkg', 'set', '--json', `allowScripts.${addon}=true`);
    npm(folder, 'install', '--no-audit', '--no-fund', ...source());
}

function checkContents() {
    const modules = join(folder, 'node_modules');
    const isTest = (path) => /(^|\/)(test|e2e)\/|\.(test|spec)\.js$/.test(path);
    assert.deepEqual(readdirSync(join(modules, name), { recursive: true }).filter(isTest), []);
    assert.deepEqual(
        readdirSync(modules).filter((module) => /^(expo|metro|react|@babel)/.test(module)),
        [],
    );
}

async function checkWebApp(server) {
    async function fetched(path) {
        const { status, body } = await server.request('GET', path);
        assert.equal(status, 200, path);
        return body;
    }
    const [, bundle] = /<script src="(\/app\/[^"]+)"/.exec(await fetched('/'));
    const assets = new Set((await fetched(bundle)).match(/\/app\/assets\/[^"]+\.\w+(?=")/g));
    assert.ok(assets.size > 0, 'The bundle names no font or picture');
    for (const asset of assets) await fetched(asset);
}

async function checkServer() {
    const server = await spawnServer(env, [command]);
    try {
        await checkWebApp(server);
        const { owner, project, projectUrl } = await openFirm(server);
        assert.equal((await owner.get(`${projectUrl}/dashboard`)).kpis.economic.marginCents, project.revenueCents);
    } finally {
        assert.deepEqual(await server.stop('SIGTERM'), [0, null]);
    }
}

try {
    install();
    checkContents();
    assert.equal(outputOf('--version').trim(), version);
    assert.match(outputOf('--help'), /snapshot restore/);
    await checkServer();
    const snapshots = outputOf('snapshot', 'make').trim().split('\n');
    assert.match(snapshots.map((file) => outputOf('snapshot', 'restore', file)).join(), /Restored .*projects: 1/);
    console.log(`The package from ${values.git ? 'git' : 'npm pack'} installs and works on Node ${process.version}.`);
} finally {
    rmSync(folder, { recursive: true });
}
