import { mixed, object } from 'yup';
import { LIMITS } from '../limits.js';
import { ALERT_KINDS, THEMES } from '../vocabulary.js';
import { isRecord } from './check.js';
import { choice, email, flag, oneTimeCode, secret, setOf, text } from './fields.js';

const newPassword = () => secret(LIMITS.passwordMin, LIMITS.password);

const displayName = () => text(1, LIMITS.displayName);

const typedPassword = () => secret(1, LIMITS.password);

/** For how many accounts one device can show that it has signed in before. */
export const MAX_DEVICE_TOKENS = 10;

const deviceTokens = () =>
    setOf((token) => typeof token === 'string', MAX_DEVICE_TOKENS, `Al massimo ${MAX_DEVICE_TOKENS} testi`).optional();

export const nameSchema = object({ displayName: displayName() });

export const signUpSchema = object({ displayName: displayName(), email: email(), password: newPassword() });

export const signInSchema = object({ email: email(), password: typedPassword(), deviceTokens: deviceTokens() });

export const codeRequestSchema = object({ email: email(), deviceTokens: deviceTokens() });

export const codeVerifySchema = codeRequestSchema.shape({
    code: oneTimeCode(),
    createAccount: flag().default(true),
    displayName: displayName().optional(),
    clearPassword: flag().default(true),
    password: typedPassword().optional(),
});

export const addressSchema = object({ email: email(), currentPassword: typedPassword() });

export const passwordSchema = object({
    password: newPassword(),
    currentPassword: secret(0, LIMITS.password).notRequired(),
});

const areToggles = (value) =>
    isRecord(value) &&
    Object.entries(value).every(([kind, on]) => ALERT_KINDS.includes(kind) && typeof on === 'boolean');

const BAD_TOGGLES = 'Indica vero o falso per ogni tipo di avviso';

export const profileSchema = object({
    displayName: displayName().optional(),
    theme: choice(THEMES).optional(),
    pushToken: text(1, LIMITS.pushToken).notRequired(),
    notifications: mixed(areToggles).typeError(BAD_TOGGLES).nonNullable(BAD_TOGGLES),
});
