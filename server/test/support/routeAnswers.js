export const CALLERS = ['owner', 'admin', 'editor', 'viewer', 'ungrantedEditor', 'ungrantedViewer', 'rival', 'nobody'];

export const OK = 'ok';
// One answer for each of CALLERS, in that order.
export const ANYONE = [OK, OK, OK, OK, OK, OK, OK, OK];
export const SIGNED_IN = [OK, OK, OK, OK, OK, OK, OK, 401];
export const MEMBERS = [OK, OK, OK, OK, OK, OK, 404, 401];
export const READERS = [OK, OK, OK, OK, 404, 404, 404, 401];
export const WRITERS = [OK, OK, OK, 403, 403, 403, 404, 401];
export const ADMINS = [OK, OK, 403, 403, 403, 403, 404, 401];
export const OWNER = [OK, 403, 403, 403, 403, 403, 404, 401];
export const RIVAL_AS_ADDRESSEE = [404, 404, 404, 404, 404, 404, OK, 401];
export const REFUSED_CREDENTIALS = CALLERS.map(() => 401);

export const PAID = { paid: true };
