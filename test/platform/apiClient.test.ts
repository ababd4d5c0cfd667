import { AxiosError } from 'axios';
import { configureApiClient, sendRequest } from '../../src/services/apiClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [200, 'network'],
  [4000, 'timeout'],
])('reports a network error after %i of 4000 ms as kind %s', async (elapsedMs, kind) => {
  configureApiClient({
    baseURL: 'https://plenum.test',
    adapter: async (config) => {
      jest.advanceTimersByTime(elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
  });

  await expect(sendRequest({ url: '/devices', timeout: 4000 })).rejects.toMatchObject({ kind });
});
