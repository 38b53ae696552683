import { fireEvent, screen } from '@testing-library/react-native';
import type { MessageFromPage } from '../../mobile/src/services/reader/protocol';
import { writeEntry } from '../../mobile/src/store/persistence';
import { createFakeDevice } from '../fakes/device';
import { renderApp } from './support/renderApp';
import { pass, press } from './support/renderKit';

const id = '00000000-0000-4000-8000-000000000001';
const content = Buffer.from('%PDF-1.4 and the rest');

async function showDownloads(given: object, device = createFakeDevice()) {
  const download = {
    id,
    itemId: id,
    itemType: 'material',
    title: 'جزوهٔ بتن',
    url: `/media/${id}/download`,
    mime: 'application/pdf',
    localPath: 'file',
    bytes: content.length,
    state: 'done',
    failure: null,
    ...given,
  };
  await writeEntry(device.storage, 'downloads', [download]);
  device.files.disk.set('file', content);
  device.links.launchedBy = 'pargar://downloads';
  await renderApp({}, device);
  await pass(100);
}

async function openDownload(mime: string, device = createFakeDevice()) {
  await showDownloads({ mime }, device);
  fireEvent.press(screen.getByText(/جزوهٔ بتن/));
  await pass(100);
  return device;
}

async function pageSays(message: MessageFromPage) {
  fireEvent(screen.getByLabelText('متن جزوهٔ بتن'), 'message', JSON.stringify(message));
  await pass(10);
}

it('returns to the same page after the system ends the web view', async () => {
  const device = await openDownload('application/pdf');
  await pageSays({ type: 'ready' });
  await pageSays({ type: 'read', id: 1, position: 1, length: 3 });
  await pageSays({ type: 'view', page: 7, pages: 9, canZoomIn: true, canZoomOut: false, drawn: true });

  fireEvent(screen.getByLabelText('متن جزوهٔ بتن'), 'error');
  expect(screen.getByText(/نمایش فایل متوقف شد/)).toBeOnTheScreen();
  await press('تلاش دوباره');
  await pageSays({ type: 'ready' });

  expect(device.postedToWebView.map((message) => JSON.parse(message))).toEqual([
    { type: 'open', size: content.length, page: 1 },
    { type: 'bytes', id: 1, base64: btoa('PDF') },
    { type: 'open', size: content.length, page: 7 },
  ]);
});

it.each([
  ['damaged', /این فایل خراب است/],
  ['outdated', /نمایشگر وب گوشی قدیمی است/],
] as const)('offers another app, and no retry, when the page reports %s', async (reason, message) => {
  const device = await openDownload('application/pdf');
  await pageSays({ type: 'failed', reason });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'تلاش دوباره' })).toBeNull();
  await press('باز کردن با برنامهٔ دیگر');
  expect(device.files.opened).toEqual(['file']);
});

it('leads from a download whose file was replaced to its item', async () => {
  await showDownloads({ state: 'failed', failure: 'gone' });
  await press('رفتن به صفحهٔ منبع');
  await pass(100);
  expect(screen.getByText('منبع آموزشی')).toBeOnTheScreen();
});

it('says when no app on the phone opens a file', async () => {
  const device = createFakeDevice();
  device.files.hasViewer = false;
  await openDownload('image/vnd.dwg', device);
  expect(screen.getByText(/برنامه‌ای برای باز کردن این فایل/)).toBeOnTheScreen();
});
