import axios from 'axios';

// Jest has no XMLHttpRequest, so axios sends through the adapter from its own Node build.
const overHttp = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');

/** Set `hasSignal` to false for airplane mode. */
export const network = { hasSignal: true };

axios.defaults.adapter = (config) =>
  network.hasSignal
    ? overHttp({ ...config, proxy: false })
    : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));

/** For a test's own calls, which airplane mode does not stop. */
export const wired = axios.create({ adapter: overHttp, proxy: false });
