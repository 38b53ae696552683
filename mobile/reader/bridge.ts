import type { MessageFromPage, MessageToPage } from '../src/services/reader/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export const tell = (message: MessageFromPage): void =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));

export function fromBase64(base64: string): Uint8Array {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

const waiting = new Map<number, (bytes: Uint8Array) => void>();
let lastId = 0;

/** Never fails: the app holds a read that it cannot serve until it can. */
export const readBytes = (position: number, length: number): Promise<Uint8Array> =>
  new Promise((resolve) => {
    waiting.set(++lastId, resolve);
    tell({ type: 'read', id: lastId, position, length });
  });

export function listen(onCommand: (command: Exclude<MessageToPage, { type: 'bytes' }>) => void): void {
  window.addEventListener('message', ({ data }: MessageEvent<string>) => {
    const message: MessageToPage = JSON.parse(data);
    if (message.type !== 'bytes') return onCommand(message);
    waiting.get(message.id)?.(fromBase64(message.base64));
    waiting.delete(message.id);
  });
}
