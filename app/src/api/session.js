import { jwtDecode } from 'jwt-decode';
import { onWriteByOtherTab } from '../device/otherTabs';
import { discardPrivateFiles } from '../device/privateFiles';
import { MAY_HOLD_LEFTOVERS, readSecret, writeSecret } from '../device/secrets';
import { t } from '../locales';
import { createEmitter } from '../utils/emitter';
import { createTurns } from '../utils/turns';
import { ApiError } from './ApiError';
import { keepDeviceToken } from './deviceTokens';
import { readLastSignIn, wasSignedInBeforeUpgrade, writeLastSignIn } from './lastSignIn';
import { endOnServer } from './signOuts';

const TOKENS_KEY = 'session.tokens';
const REFRESH_EARLY_MS = 60_000;

const changes = createEmitter();
const inTurn = createTurns();
let tokens = null;
let last = null;

const adopt = (next) => {
    const previousAccountId = signedInAccountId();
    tokens = next;
    if (previousAccountId !== signedInAccountId()) changes.emit({ previousAccountId });
};

export const currentTokens = () => tokens;

export const signedInAccountId = () => tokens?.accountId ?? null;

export const onAccountChange = changes.subscribe;

/** While nobody is signed in, one without an `ending` has lost its tokens to the device's secure store. */
export const lastSignIn = () => last;

const isRunning = (accountId) => last?.accountId === accountId && !last.ending;

const note = async (signIn) => {
    last = signIn;
    await writeLastSignIn(signIn).catch(() => {});
};

const removeTokens = () => writeSecret(TOKENS_KEY, null).catch(() => {});

const isLeftover = async ({ accountId }) =>
    MAY_HOLD_LEFTOVERS && !(last ? isRunning(accountId) : await wasSignedInBeforeUpgrade(accountId));

const tokensToUse = async (stored) => {
    last = await readLastSignIn();
    // A secure store that is locked, or has lost its key, does not end a sign-in that is in use.
    if (!stored) return tokens && isRunning(tokens.accountId) ? tokens : null;
    if (!tokens && (await isLeftover(stored))) {
        await endOnServer(stored.refreshToken);
        await removeTokens();
        return null;
    }
    if (!last) await note({ accountId: stored.accountId });
    return stored;
};

export const loadSession = () =>
    inTurn(async () => {
        const stored = await readSecret(TOKENS_KEY).catch(() => null);
        adopt(await tokensToUse(stored).catch(() => stored ?? tokens));
    });

const store = async ({ accessToken, refreshToken, deviceToken, user }) => {
    const { sub: accountId, iat, exp } = jwtDecode(accessToken);
    // From the token's lifetime and not its expiry, because the phone's clock may be wrong.
    const refreshAt = Date.now() + (exp - iat) * 1000 - REFRESH_EARLY_MS;
    const next = { accessToken, refreshToken, accountId, refreshAt };
    const signIn = isRunning(accountId) ? last : { accountId, email: user?.email };
    try {
        if (signIn !== last) await writeLastSignIn(signIn);
        await writeSecret(TOKENS_KEY, next);
    } catch {
        // Once used, they would make the stored ones count as a stolen copy at the next start.
        throw new ApiError({ status: 0, code: 'device_storage', message: t('auth.notStored') });
    }
    if (deviceToken) await keepDeviceToken(accountId, deviceToken);
    last = signIn;
    adopt(next);
};

/** Takes the server's answer to a sign-in. Tokens that cannot be stored are not used. */
export const keepTokens = (answer) => inTurn(() => store(answer));

const end = async (ending, email) => {
    if (!tokens) return;
    await note({ accountId: tokens.accountId, email, ending });
    await removeTokens();
    adopt(null);
};

const unlessReplaced = (stale, work) => inTurn(() => tokens?.refreshToken === stale.refreshToken && work());

export const keepRenewal = (stale, answer) => unlessReplaced(stale, () => store(answer));

/** The server has refused to renew `stale`. Sign In shows its words, and offers the address again. */
export const acceptEnding = (stale, { reason, message }) =>
    unlessReplaced(stale, () => end({ reason, message }, reason === 'accountDeleted' ? undefined : last?.email));

/** The user's own way out. It takes effect at once, even without signal. */
export const endSession = () => inTurn(() => end({ reason: 'chosen' }));

export const noteAddress = ({ id, email }) =>
    inTurn(() => id === signedInAccountId() && last?.email !== email && note({ accountId: id, email }));

onWriteByOtherTab(TOKENS_KEY, loadSession);
onAccountChange(({ previousAccountId }) => previousAccountId && discardPrivateFiles());
