import axios from 'axios';
import { t } from '../locales';
import { Abandoned } from '../utils/Abandoned';
import { ApiError } from './ApiError';
import { currentTrouble, isFromOurServer, noteResponse } from './connection';
import { SERVER_URL } from './serverAddress';

// There are no cookies, and looking for one would hold each request back until the next frame has been drawn.
const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000, responseType: 'json', withXSRFToken: false });

/** A call that needs no sign-in. */
export const publicRequest = async (config) => {
    const response = await http.request({ ...config, validateStatus: null }).catch(() => null);
    // A cancelled call says nothing about the connection.
    if (config.signal?.aborted) throw new Abandoned();
    noteResponse(response);
    if (!isFromOurServer(response)) {
        throw new ApiError({ status: 0, code: 'unreachable', message: t(`${currentTrouble()}.noAnswer`) });
    }
    const { status, data, headers } = response;
    if (status < 300) return data;
    throw new ApiError({ ...data, status, retryAfterMs: 1000 * headers['retry-after'] || 0 });
};
