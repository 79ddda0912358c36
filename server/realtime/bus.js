/**
 * Carries the events of each committed write to every server's sockets; this one serves a single process. An event is
 * plain JSON of one of these shapes:
 * - `{ teamId, projectId, message }`, for the members who may see that project (all of them when it is null);
 * - `{ userId, message }`, for one user;
 * - `{ signedOutUserId }`, when some of that user's sign-ins have ended.
 */
export function createLocalBus() {
    const listeners = [];
    return {
        publish: (events) => listeners.forEach((listener) => listener(events)),
        subscribe: (listener) => listeners.push(listener),
        close: async () => listeners.splice(0),
    };
}
