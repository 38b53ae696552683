import { materialRoutes, submission } from '@pargar/contract';
import { screen } from '@testing-library/react-native';
import { type Answer, renderApp, signedInDevice, user } from './support/renderApp';
import { pass, press } from './support/renderKit';
import { sampleOf } from './support/sampleReplies';

it("an edit starts from the server's version, never from an older copy on the phone", async () => {
  const old = { ...sampleOf(materialRoutes.get.reply), status: 'pending', version: 1, description: 'کهنه' };
  const current = { ...old, title: 'استاتیک', version: 2, description: 'تازه' };
  const read = jest.fn<ReturnType<Answer>, []>(() => new Promise(() => {}));
  const replies = {
    [`GET /materials/${old.id}`]: read.mockResolvedValueOnce({ status: 200, data: old }),
    'GET /me/submissions': {
      items: [{ ...sampleOf(submission), ...current, kind: 'material' }],
      nextCursor: null,
    },
  };
  const device = await signedInDevice(user);
  device.links.launchedBy = `pargar://materials/${old.id}`;
  await renderApp(replies, device).then(() => pass(100));
  expect(screen.getByText('کهنه')).toBeOnTheScreen();
  screen.unmount();

  device.links.launchedBy = 'pargar://submissions';
  await renderApp(replies, device).then(() => pass(100));
  await press(/^گزینه‌های/);
  await press('ویرایش');
  await pass(1000);
  expect(read).toHaveBeenCalledTimes(2);
  expect(screen.queryByLabelText('توضیح')).toBeNull();

  await pass(20_000);
  read.mockResolvedValue({ status: 200, data: current });
  await press('تلاش دوباره');
  await pass(100);
  expect(screen.getByLabelText('توضیح')).toHaveDisplayValue('تازه');
});
