const SOCKETS_PER_TURN = 40;
// Hundreds of messages beyond what the system itself buffers: whoever is this far behind is not reading.
const MOST_BUFFERED_BYTES = 64 * 1024;

/** A close frame would wait behind the rest, so the connection is cut. Its app reconnects and refetches. */
export const dropIfBehind = (socket) => socket.bufferedAmount > MOST_BUFFERED_BYTES && socket.terminate();

/**
 * Gives `send(sockets, text)`. A few sockets are written to at once. A crowd is served a few at a time, between requests,
 * and a message that is still waiting for a socket is not queued twice: each only says what to fetch again.
 */
export function createOutbox() {
    const waiting = new Map();

    function write(socket, text) {
        socket.send(text);
        dropIfBehind(socket);
    }

    function serveSome() {
        let left = SOCKETS_PER_TURN;
        for (const [socket, texts] of waiting) {
            if (left-- === 0) break;
            waiting.delete(socket);
            for (const text of texts) write(socket, text);
        }
        if (waiting.size > 0) setImmediate(serveSome);
    }

    return (sockets, text) => {
        const isCrowd = sockets.length > SOCKETS_PER_TURN;
        if (isCrowd && waiting.size === 0) setImmediate(serveSome);
        for (const socket of sockets) {
            if (waiting.has(socket)) waiting.get(socket).add(text);
            else if (isCrowd) waiting.set(socket, new Set([text]));
            else write(socket, text);
        }
    };
}
