import { render } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { App } from '../../../mobile/App';
import { createFakeDevice } from '../../fakes/device';
import { pass } from './renderKit';

const preferences = {
  theme: 'system',
  digits: 'persian',
  welcomed: true,
  field: null,
  standing: null,
  placeCode: null,
};

/** The whole app on a fake phone. `replies` are keyed like `GET /config`; any other request finds no network. */
export async function renderApp(replies: Record<string, unknown> = {}, device = createFakeDevice()) {
  axios.defaults.adapter = async (config) => {
    const data = replies[`${config.method?.toUpperCase()} ${config.url}`];
    if (data === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  await device.storage.set('preferences', JSON.stringify({ version: 1, value: preferences }));
  render(<App device={device} apiUrl="https://pargar.test" />);
  await pass(100);
  return device;
}
