/** `status` is 0 when the server did not answer. `message` is Italian and ready to show. */
export class ApiError extends Error {
    constructor({ status, code, message, fields, reason, retryAfterMs = 0 }) {
        super(message);
        Object.assign(this, { status, code, fields, reason, retryAfterMs });
    }

    /** Whether sending the same request later may succeed. */
    get isRetryable() {
        return [0, 401, 408, 429].includes(this.status) || this.status >= 500;
    }
}
