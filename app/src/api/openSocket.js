export const openSocket = (url, accessToken) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
