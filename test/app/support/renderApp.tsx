import { render } from '@testing-library/react-native';
import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { App } from '../../../mobile/App';
import { createFakeDevice, type FakeDevice } from '../../fakes/device';
import { pass } from './renderKit';

export const user = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'سارا نمونه',
  avatarUrl: null,
  bio: null,
  role: 'member',
  phone: '+989120000001',
  email: null,
  createdAt: '2027-01-08T09:00:00.000Z',
  deletionRequested: false,
  suspended: false,
};

const preferences = {
  theme: 'system',
  digits: 'persian',
  welcomed: true,
  field: null,
  standing: null,
  placeCode: null,
};

export type Answer = (request: InternalAxiosRequestConfig) => Promise<{ status: number; data: unknown }>;

const fromTable =
  (replies: Record<string, unknown>): Answer =>
  async (request) => {
    const data = replies[`${request.method?.toUpperCase()} ${request.url}`];
    if (data === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return typeof data === 'function' ? data(request) : { status: 200, data };
  };

const keep = (device: FakeDevice, name: string, value: unknown) =>
  device.storage.set(name, JSON.stringify({ version: 1, value }));

export async function signedInDevice(account: object) {
  const device = createFakeDevice();
  await device.keychain.write('token');
  await keep(device, 'session', { account, signedIn: true });
  return device;
}

/**
 * The whole app on a fake phone. `replies` are keyed like `GET /config`, and each is a body or an `Answer`.
 * Any other request finds no network.
 */
export async function renderApp(replies: Record<string, unknown> | Answer = {}, device = createFakeDevice()) {
  const answer = typeof replies === 'function' ? replies : fromTable(replies);
  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      answer(config).then((reply) => {
        const response = { ...reply, statusText: '', headers: {}, config };
        if (config.validateStatus!(reply.status)) resolve(response);
        else reject(new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response));
      }, reject);
    });
  await keep(device, 'preferences', preferences);
  render(<App device={device} apiUrl="https://pargar.test" />);
  await pass(100);
  return device;
}
