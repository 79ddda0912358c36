import { jwtDecode } from 'jwt-decode';
import { createEmitter } from '../utils/emitter';
import { onWriteByOtherTab } from '../utils/otherTabs';
import { readTokens, writeTokens } from './tokenStorage';

const REFRESH_EARLY_MS = 60_000;

const changes = createEmitter();
let tokens = null;

const adopt = (next) => {
    const previousAccountId = signedInAccountId();
    tokens = next;
    if (previousAccountId !== signedInAccountId()) changes.emit({ previousAccountId });
};

export const currentTokens = () => tokens;

export const signedInAccountId = () => tokens?.accountId ?? null;

export const onAccountChange = changes.subscribe;

export const loadSession = async () => adopt(await readTokens());

export const keepTokens = async ({ accessToken, refreshToken }) => {
    const { sub, iat, exp } = jwtDecode(accessToken);
    // From the token's lifetime and not its expiry, because the phone's clock may be wrong.
    const refreshAt = Date.now() + (exp - iat) * 1000 - REFRESH_EARLY_MS;
    const next = { accessToken, refreshToken, accountId: sub, refreshAt };
    await writeTokens(next);
    adopt(next);
};

export const endSession = async () => {
    await writeTokens(null);
    adopt(null);
};

onWriteByOtherTab('session.', loadSession);
