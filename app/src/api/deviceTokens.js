// What shows the server that an account has signed in on this device before, so that a stranger's wrong tries cannot
// lock it out here. They open nothing, and so outlive a sign-out. Signing in works without them.
import { MAX_DEVICE_TOKENS } from '../../../domain/schemas/account';
import { readSecret, writeSecret } from '../device/secrets';

const KEY = 'device.tokens';

const readKnown = async () => (await readSecret(KEY).catch(() => null)) ?? [];

export const fromThisDevice = async (body) => ({
    ...body,
    deviceTokens: (await readKnown()).map(({ token }) => token),
});

export const keepDeviceToken = async (accountId, token) => {
    const others = (await readKnown()).filter((known) => known.accountId !== accountId);
    await writeSecret(KEY, [{ accountId, token }, ...others].slice(0, MAX_DEVICE_TOKENS)).catch(() => {});
};
