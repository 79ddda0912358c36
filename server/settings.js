import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import * as yup from 'yup';
import { PRODUCT_NAME } from '../domain/vocabulary.js';
import { OperatorError } from './errors.js';
import { SECOND } from './time.js';

const whole = (min, max, fallback) => yup.number().integer().min(min).max(max).default(fallback);
const address = (pattern, shape) => yup.string().matches(pattern, `\${path} must start with ${shape}`);

const environmentSchema = yup.object({
    PORT: whole(0, 65535, 3000),
    HOST: yup.string().default('127.0.0.1'),
    DATA_DIR: yup.string().default(() => envPaths('window-project-dashboard', { suffix: '' }).data),
    DATA_KEY: yup.string().min(32),
    DATABASE_URL: address(/^postgres(ql)?:\/\/./, 'postgres://'),
    SMTP_URL: address(/^smtps?:\/\/./, 'smtp:// or smtps://'),
    MAIL_FROM: yup.string().default(`${PRODUCT_NAME} <no-reply@localhost>`),
    PUBLIC_URL: address(/^https?:\/\/./, 'http:// or https://'),
    PUSH_URL: address(/^https?:\/\/./, 'http:// or https://'),
    PUSH_ACCESS_TOKEN: yup.string(),
    TRIAL_DAYS: whole(0, 3650, 14),
    PRICE_CENTS: whole(0, 100_000_000, 499),
    RATE_LIMIT: yup.string().oneOf(['on', 'off']).default('on'),
    TRUST_PROXY: yup.string().matches(/[.:]|^loopback$/, '${path} must list the addresses of the proxies'),
    LOG_LEVEL: yup.string().oneOf(['silent', 'error', 'warn', 'info']).default('warn'),
});

function checked(env) {
    const given = Object.keys(environmentSchema.fields).filter((name) => env[name]);
    try {
        return environmentSchema.validateSync(Object.fromEntries(given.map((name) => [name, env[name]])));
    } catch (error) {
        throw new OperatorError(`Bad setting: ${error.message}`);
    }
}

export function readSettings(env) {
    const values = checked(env);
    return {
        port: values.PORT,
        host: values.HOST,
        dataDir: resolve(values.DATA_DIR),
        dataKey: values.DATA_KEY,
        databaseUrl: values.DATABASE_URL,
        inMemory: false,
        webAppDir: fileURLToPath(new URL('../app/dist', import.meta.url)),
        smtpUrl: values.SMTP_URL,
        // Well within the 15 seconds after which the app gives up on a request.
        mailDeadline: 8 * SECOND,
        mailFrom: values.MAIL_FROM,
        publicUrl: values.PUBLIC_URL,
        pushUrl: values.PUSH_URL,
        pushAccessToken: values.PUSH_ACCESS_TOKEN,
        trialDays: values.TRIAL_DAYS,
        priceCents: values.PRICE_CENTS,
        rateLimit: values.RATE_LIMIT === 'on',
        trustProxy: values.TRUST_PROXY ?? false,
        logLevel: values.LOG_LEVEL,
    };
}
