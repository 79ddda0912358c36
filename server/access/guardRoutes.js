import { PERMISSIONS } from '../../domain/permissions.js';
import { presentedToken } from '../auth/tokens.js';
import { Refusal } from '../errors.js';
import { shownTo } from './amounts.js';
import { checkAccess, SCOPES } from './check.js';

function declaredAccess({ method, url, config }) {
    const { scope, action } = config?.access ?? {};
    const isComplete = ['team', 'project'].includes(scope)
        ? action in PERMISSIONS
        : scope === 'public' || scope in SCOPES;
    if (!isComplete) throw new Error(`${method} ${url} does not declare its access`);
    return config.access;
}

/**
 * Puts every route behind the access check. A handler is called with one context: the services, `request`, `reply`,
 * `now`, `today` and what the check found. Behind any method but GET, the check and the handler share one transaction,
 * as `context.db`; `config.before(context)` and `config.afterCommit(context, result)` are the
 * places for slow work such as mail. Public routes, and
 * those with `config.ownTransaction`, call `context.write` themselves.
 */
export function guardRoutes(app, services) {
    const { db, tokens, quotas, read, write } = services;
    app.decorateRequest('token', null);

    function requireToken(request, reply, done) {
        request.token = tokens.readAccess(presentedToken(request));
        done(request.token ? undefined : new Refusal('unauthenticated'));
    }

    app.addHook('onRoute', (route) => {
        const access = declaredAccess(route);
        const { handler, config } = route;
        const isPublic = access.scope === 'public';
        const isReading = ['GET', 'HEAD'].includes(route.method);
        if (!isPublic) route.onRequest = [route.onRequest ?? [], requireToken].flat();

        if (route.wsHandler) {
            route.preHandler = async (request) => checkAccess(read({ request }), access);
            return;
        }

        const isWrite = !isReading && !isPublic && !config.ownTransaction;
        const checked = async (context) =>
            shownTo(context, access, (await checkAccess(context, access)) ?? (await handler(context)));
        const run = isPublic ? handler : checked;

        route.handler = async (request, reply) => {
            reply.header('cache-control', 'no-store');
            if (isWrite) quotas.pace(config.pace ?? 'writes', request.token.userId);
            if (config.before) await config.before(read({ request }));
            const extras = { request, reply, isWrite };
            let context;
            const runIn = (given) => run((context = given));
            let result = await (isWrite ? write(runIn, extras) : runIn(read(extras)));
            if (config.afterCommit) result = await config.afterCommit({ ...context, db, events: undefined }, result);
            return result === undefined && !isReading ? reply.code(204).send() : result;
        };
    });
}

/** A route's options: its access, and anything else for its config. */
export const needs = (scope, action, rules, config) => ({ config: { access: { scope, action, ...rules }, ...config } });

export const signedIn = (rules, config) => needs('account', undefined, rules, config);

export const open = (config) => needs('public', undefined, undefined, config);
