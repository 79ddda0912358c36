// Sits between the app and the real server, so that a test can see requests and force failures. Import it first.
import axios from 'axios';

const deliver = axios.getAdapter('http');

export const network = {
    sent: [],
    /** `(request, deliver) => response`. By default everything is delivered. */
    intercept: null,
};

export const timeOut = () => Promise.reject(new Error('timeout exceeded'));

export const answer = (status, code, message = code) => ({
    status,
    headers: { 'content-type': 'application/json' },
    data: { code, message },
});

axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
    network.sent.push(request);
    return network.intercept ? network.intercept(request, () => deliver(request)) : deliver(request);
};

afterEach(() => Object.assign(network, { sent: [], intercept: null }));
