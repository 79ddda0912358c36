import axios from 'axios';
import { t } from '../locales';
import { ApiError } from './ApiError';
import { noteServerAnswered, noteServerSilent } from './connection';
import { SERVER_URL } from './serverAddress';

const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000, responseType: 'json' });

const unreachable = () => {
    noteServerSilent();
    return new ApiError({ status: 0, code: 'unreachable', message: t('errors.unreachable') });
};

/** A call that needs no sign-in. An answer that is not our JSON came from a proxy or a Wi-Fi portal. */
export const publicRequest = async (config) => {
    const response = await http.request({ ...config, validateStatus: null }).catch(() => null);
    const isOurs = response && (response.status === 204 || /json/.test(response.headers['content-type']));
    if (!isOurs || (response.status >= 300 && !response.data?.code)) throw unreachable();
    noteServerAnswered();
    if (response.status >= 300) throw new ApiError({ ...response.data, status: response.status });
    return response.data;
};
