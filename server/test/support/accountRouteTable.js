import { randomUUID } from 'node:crypto';
import { PASSWORD } from './people.js';
import { ANYONE, OK, REFUSED_CREDENTIALS, SIGNED_IN } from './routeAnswers.js';

const credentials = { email: 'anna@example.com', password: PASSWORD };

export const ACCOUNT_ROUTE_TABLE = {
    'POST /auth/signup': [
        ANYONE,
        () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'N' }),
    ],
    'POST /auth/login': [ANYONE, () => ({ ...credentials, deviceTokens: ['falso'] })],
    'POST /auth/code/request': [ANYONE, () => ({ email: 'altri@example.com' })],
    'POST /auth/code/verify': [
        REFUSED_CREDENTIALS,
        () => ({
            email: 'nessuno@example.com',
            code: '123456',
            createAccount: true,
            displayName: 'N',
            clearPassword: false,
        }),
    ],
    'POST /auth/refresh': [REFUSED_CREDENTIALS, () => ({ refreshToken: 'falso' })],
    'POST /auth/logout': [ANYONE, () => ({ refreshToken: 'falso' })],
    'GET /me': [SIGNED_IN],
    'GET /me/data': [SIGNED_IN],
    'PATCH /me': [
        SIGNED_IN,
        () => ({ displayName: 'N', theme: 'dark', pushToken: 't', notifications: { cash: false } }),
    ],
    // Only the two Owners have not proved their addresses.
    'PUT /me/email': [
        [OK, 403, 403, 403, 403, 403, OK, 401],
        () => ({ email: 'giusto@example.com', currentPassword: PASSWORD }),
    ],
    'PUT /me/password': [SIGNED_IN, () => ({ password: PASSWORD, currentPassword: PASSWORD })],
    'DELETE /me': [[409, OK, OK, OK, OK, OK, 409, 401]],
    'GET /me/entitlement': [SIGNED_IN],
    'POST /me/entitlement/trial': [[409, OK, OK, OK, OK, OK, 409, 401]],
    'POST /me/entitlement/purchase': [SIGNED_IN],
    'POST /me/entitlement/cancel': [SIGNED_IN],
    'POST /me/entitlement/restore': [SIGNED_IN],
};
