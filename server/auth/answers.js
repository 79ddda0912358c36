import { presentUser } from '../account/queries.js';
import { deviceTokenOf } from './devices.js';

export const tokensFor = ({ tokens, secrets }, user, session) => ({
    ...tokens.issue(session),
    deviceToken: deviceTokenOf(secrets, user, session.id),
});

export const welcome = (context, user, session) => ({
    ...tokensFor(context, user, session),
    user: presentUser({ ...user, pushToken: session.pushToken }),
});
