import { materialRoutes, suggestionRoutes } from '@pargar/contract';
import { act, screen } from '@testing-library/react-native';
import { type Answer, renderApp, signedInDevice, user } from './support/renderApp';
import { pass, press, type } from './support/renderKit';
import { sampleOf, sampleServer } from './support/sampleReplies';

const hang: Answer = () => new Promise(() => {});
const reply =
  (status: number, data: unknown): Answer =>
  async () => ({ status, data });

async function open(link: string, replies: Record<string, unknown> | Answer) {
  const device = await signedInDevice(user);
  device.links.launchedBy = link;
  const start = () => renderApp(replies, device).then(() => pass(100));
  await start();
  return { device, restart: () => (screen.unmount(), start()) };
}

it('a form keeps its text and its key through a time-out, a restart and a 401', async () => {
  const create = jest
    .fn(reply(200, sampleOf(suggestionRoutes.create.reply)))
    .mockImplementationOnce(hang)
    .mockImplementationOnce(reply(401, { code: 'unauthorized', message: '' }));
  const { restart } = await open('pargar://suggestions', {
    [`POST ${suggestionRoutes.create.path}`]: create,
    'GET /config': { sms: true, payment: false, trustSeal: false },
    'POST /auth/otp/request': { expiresInSec: 300, resendInSec: 60 },
    'POST /auth/otp/verify': { token: 'second', user },
  });
  const text = 'ابزار طراحی پی کم است';
  type('پیشنهاد شما', text);
  await press('ارسال پیشنهاد');
  await pass(20_000);
  expect(screen.getByText(/پاسخی از سرور نرسید/)).toBeOnTheScreen();
  expect(screen.getByLabelText('پیشنهاد شما')).toHaveDisplayValue(text);

  await restart();
  await press('ارسال پیشنهاد');
  await pass(100);
  type('شمارهٔ همراه', '09120000001');
  await press('دریافت کد ورود');
  type('کد ورود', '048213');
  expect(await screen.findByText('پیشنهادتان رسید')).toBeOnTheScreen();

  const tries = create.mock.calls.map(([{ data, headers }]) => [
    JSON.parse(data),
    headers['Idempotency-Key'],
  ]);
  expect(tries[0]).toEqual([{ text }, expect.any(String)]);
  expect(tries).toEqual(Array(3).fill(tries[0]));
  await restart();
  expect(screen.getByLabelText('پیشنهاد شما')).toHaveDisplayValue('');
});

it('closes a form when another account signs in over it', async () => {
  await open('pargar://suggestions', {
    [`POST ${suggestionRoutes.create.path}`]: reply(401, { code: 'unauthorized', message: '' }),
    'GET /config': { sms: true, payment: false, trustSeal: false },
    'POST /auth/otp/request': { expiresInSec: 300, resendInSec: 60 },
    'POST /auth/otp/verify': { token: 'other', user: { ...user, id: user.id.replace(/1$/, '2') } },
  });
  type('پیشنهاد شما', 'متن خصوصی');
  await press('ارسال پیشنهاد');
  await pass(100);
  type('شمارهٔ همراه', '09120000002');
  await press('دریافت کد ورود');
  type('کد ورود', '048213');
  await pass(1000);
  expect(screen.queryByDisplayValue('متن خصوصی', { includeHiddenElements: true })).toBeNull();

  await press('پیشنهادها');
  expect(screen.getByLabelText('پیشنهاد شما')).toHaveDisplayValue('');
});

it.each([
  ['', '/home'],
  ['library/materials', '/materials'],
  ['library/videos', '/videos'],
  ['library/magazines', '/magazines'],
  ['library/jobs', '/jobs'],
  ['store', '/products'],
  ['social/feed', '/feed'],
])('pargar://%s needs no reply but that of %s', async (link, path) => {
  const samples = sampleServer(user, { turn: 1 });
  await open(`pargar://${link}`, (request) => (request.url === path ? samples : hang)(request));
  await pass(100);
  expect(screen.getAllByText(/متن نمونهٔ/)).not.toEqual([]);
});

describe('a screen', () => {
  const material = { ...sampleOf(materialRoutes.get.reply), title: 'استاتیک', status: 'published' };
  const link = `pargar://materials/${material.id}`;
  const path = `GET /materials/${material.id}`;

  it('offers a retry at 20 s, says its age offline, and refreshes on reconnecting', async () => {
    const read = jest.fn(hang);
    const { device, restart } = await open(link, { [path]: read });
    await pass(19_500);
    expect(screen.queryByRole('button', { name: 'تلاش دوباره' })).toBeNull();
    await pass(600);
    read.mockImplementationOnce(reply(200, material));
    await press('تلاش دوباره');
    await pass(100);

    jest.setSystemTime(Date.now() + 5 * 60_000);
    await restart();
    expect(screen.getByText('استاتیک')).toBeOnTheScreen();
    act(() => device.network.setOnline(false));
    await pass(20_000);
    expect(screen.getByText(/۵ دقیقه پیش/)).toBeOnTheScreen();

    read.mockImplementation(reply(200, { ...material, title: 'دینامیک' }));
    act(() => device.network.setOnline(true));
    expect(await screen.findByText('دینامیک')).toBeOnTheScreen();
    expect(screen.queryByText(/دقیقه پیش/)).toBeNull();
  });

  it("keeps a sheet's text through a restart, and no draft of a form that was only seen", async () => {
    const { device, restart } = await open(link, { [path]: material });
    await press('گزارش منبع آموزشی');
    expect(device.storage.values.get('drafts') ?? '').not.toContain('report');
    type('توضیح', 'نویسنده کس دیگری است');
    await pass(100);
    await restart();
    await press('گزارش منبع آموزشی');
    expect(screen.getByLabelText('توضیح')).toHaveDisplayValue('نویسنده کس دیگری است');
  });
});
