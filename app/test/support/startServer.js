const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
    globalThis.serverProcess = fork(require.resolve('./server.mjs'));
    [process.env.EXPO_PUBLIC_API_URL] = await once(globalThis.serverProcess, 'message');
};
