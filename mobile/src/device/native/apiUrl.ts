import { NativeModules } from 'react-native';
import Config from 'react-native-config';

const DEV_API_PORT = 3000;

/** `API_URL` from mobile/.env. Without it, a debug build looks on the computer that served its JavaScript. */
export function readApiUrl(): string {
  if (Config.API_URL) return Config.API_URL.replace(/\/+$/, '');
  if (!__DEV__) throw new Error('Set API_URL in mobile/.env before building a release.');
  const { scriptURL }: { scriptURL: string } = NativeModules.SourceCode.getConstants();
  const [, host = 'localhost'] = /^https?:\/\/([^/:]+)/.exec(scriptURL) ?? [];
  return `http://${host}:${DEV_API_PORT}`;
}
