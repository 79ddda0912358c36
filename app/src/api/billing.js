import { api } from './client';

/**
 * The BillingService: all that the app knows about paying. Each call resolves to the account's Entitlement.
 * This is the local version, where our server keeps the entitlement and nothing is charged.
 */
export const billingService = {
    getEntitlement: () => api.get('/me/entitlement'),
    startTrial: () => api.post('/me/entitlement/trial'),
    startPurchase: () => api.post('/me/entitlement/purchase'),
    restore: () => api.post('/me/entitlement/restore'),
    cancel: () => api.post('/me/entitlement/cancel'),
};
