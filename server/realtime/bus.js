/**
 * Carries the events of each write to every server; this one serves a single process. `stage` is called inside the
 * write's transaction and `publish` after its commit. An event is plain JSON of one of these shapes:
 * - `{ teamId, projectId, message }`, for the members who may see that project (all of them when it is null);
 * - `{ userId, message }`, for one user;
 * - `{ signedOutUserId }`, when some of that user's sign-ins have ended;
 * - `{ accountErased: true }`, when the snapshots have an account to forget;
 * - `{ missedEvents: true }`, when any of the above may have been lost.
 */
export function createLocalBus() {
    const listeners = [];
    return {
        stage() {},
        publish: (events) => listeners.forEach((listener) => listener(events)),
        subscribe: (listener) => listeners.push(listener),
        close: async () => listeners.splice(0),
    };
}
