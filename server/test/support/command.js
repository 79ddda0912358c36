import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

export const environmentOf = ({ dataDir, databaseUrl, dataKey }) => ({
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    DATA_KEY: dataKey,
    PORT: '0',
    RATE_LIMIT: 'off',
});

/** Runs the operator's command to its end. `through` is a command that starts it. */
export async function runCommand(settings, args, { through = [] } = {}) {
    const [program, ...rest] = [...through, process.execPath, CLI, ...args];
    const child = spawn(program, rest, { env: environmentOf(settings), stdio: ['ignore', 'pipe', 'pipe'] });
    const [output, errors, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
    return { status, output, errors };
}

/** A server in a process of its own. It answers `request`, `post` and `now` as the harness's does. */
export async function spawnServer(env, command = [process.execPath, CLI]) {
    const child = spawn(command[0], command.slice(1), { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    const [origin] = /http:\/\/127\.0\.0\.1:\d+/.exec(await Promise.race([once(child.stdout, 'data'), exited])) ?? [];
    if (!origin) throw new Error('The server did not start');

    async function request(method, url, { token, body } = {}) {
        const headers = token ? { authorization: `Bearer ${token}` } : {};
        const response = await fetch(origin + url, { method, headers, body: JSON.stringify(body) });
        const isJson = response.headers.get('content-type')?.includes('json');
        return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    }

    return {
        request,
        post: (url, body) => request('POST', url, { body }),
        now: () => new Date(),
        /** Resolves to `[exit code, signal]`. */
        stop: (signal) => (child.kill(signal), exited),
    };
}
