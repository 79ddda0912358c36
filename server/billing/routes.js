import { signedIn } from '../access/guardRoutes.js';
import { conflict } from '../errors.js';
import { changeEntitlement } from './changes.js';
import { cancelled, hasUnusedTrial, presentEntitlement, purchased, trialStarted } from './entitlement.js';

const current = (context) => presentEntitlement(context.caller, context);

const applying = (change) => async (context) =>
    presentEntitlement(await changeEntitlement(context, context.caller, change), context);

export function billingRoutes(app) {
    app.get('/me/entitlement', signedIn(), current);
    app.post('/me/entitlement/purchase', signedIn(), applying(purchased));
    app.post('/me/entitlement/cancel', signedIn(), applying(cancelled));
    // With the local provider the account already holds every purchase.
    app.post('/me/entitlement/restore', signedIn(), current);
    app.post('/me/entitlement/trial', signedIn(), (context) => {
        if (!hasUnusedTrial(context.caller, context.now)) throw conflict('La prova gratuita non è più disponibile');
        return applying(trialStarted)(context);
    });
}
