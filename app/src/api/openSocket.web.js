// A browser cannot set a header on a WebSocket, and a token in the URL would end up in logs.
export const openSocket = (url, accessToken) => new WebSocket(url, ['bearer', accessToken]);
