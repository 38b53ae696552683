import { createElement, useImperativeHandle } from 'react';
import type { Device, VideoProps, WebViewProps } from '../../../mobile/src/device';
import type { PickedFile, UploadReply, UploadRequest } from '../../../mobile/src/device';
import { FakeFiles } from './files';
import { FakeSocket } from './socket';
import * as system from './system';

export { rangeReply } from './files';

function fakeUploader() {
  const fake = {
    requests: [] as UploadRequest[],
    /** The pretend server. Throw for a dropped connection. */
    respond: (_request: UploadRequest): UploadReply | Promise<UploadReply> => ({ status: 503, body: '' }),
    upload: (request: UploadRequest) =>
      new Promise<UploadReply>((resolve, reject) => {
        fake.requests.push(request);
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        Promise.resolve(fake.respond(request)).then(resolve, reject);
      }),
  };
  return fake;
}

/** An in-memory phone. Hand the same one to a second app to restart it. Imports no React Native. */
export function createFakeDevice() {
  const shared: string[] = [];
  const sharing = { shared, share: async (text: string) => void shared.push(text) };
  const postedToWebView: string[] = [];
  let copied = '';
  const device = {
    keychain: system.fakeKeychain(),
    storage: system.fakeStorage(),
    network: system.fakeNetwork(),
    files: new FakeFiles(),
    uploader: fakeUploader(),
    pickers: system.fakePickers(),
    images: {
      shrink: async (photo: PickedFile) => ({ ...photo, uri: `${photo.uri}.small`, type: 'image/jpeg' }),
    },
    permissions: system.fakePermissions(),
    speech: system.fakeSpeech(),
    notifications: system.fakeNotifications(),
    sharing,
    clipboard: { write: async (text: string) => void (copied = text), read: async () => copied },
    links: system.fakeLinks(),
    socket: new FakeSocket(),
    /** Find it by its label, and speak as its page with `fireEvent(view, 'message', text)`. */
    WebView({ ref, source: _source, ...props }: WebViewProps) {
      useImperativeHandle(ref, () => ({ postMessage: (message) => void postedToWebView.push(message) }));
      return createElement('WebView', props);
    },
    Video: (props: VideoProps) => createElement('Video', props),
  } satisfies Device;
  return { ...device, postedToWebView };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
