import { mixed, object } from 'yup';
import { LIMITS } from '../limits.js';
import { ALERT_KINDS, THEMES } from '../vocabulary.js';
import { isRecord } from './check.js';
import { choice, email, oneTimeCode, secret, text } from './fields.js';

const newPassword = () => secret(LIMITS.passwordMin, LIMITS.password);

const displayName = () => text(1, LIMITS.displayName);

export const signUpSchema = object({ displayName: displayName(), email: email(), password: newPassword() });

export const signInSchema = object({ email: email(), password: secret(1, LIMITS.password) });

export const codeRequestSchema = object({ email: email() });

export const codeVerifySchema = object({ email: email(), code: oneTimeCode() });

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
